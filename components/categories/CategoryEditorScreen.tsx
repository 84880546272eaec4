import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { EditorDeleteButton } from '@/components/forms/EditorDeleteButton';
import { EditorPage } from '@/components/forms/EditorPage';
import { FormTextField } from '@/components/forms/FormTextField';
import { useEditedRecord } from '@/components/forms/useEditedRecord';
import { useImageField } from '@/components/images/useImageField';
import { DraftWarningDialog } from '@/components/lessons/DraftWarningDialog';
import { formatLessonTitles } from '@/components/lessons/lessonText';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Text } from '@/components/ui/Text';
import { VoiceClipField } from '@/components/voice/VoiceClipField';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { getCategoryColor } from '@/lib/library/categoryColor';
import { findLessonsUsingCategory } from '@/lib/library/editLibrary';
import { selectCategories, selectLessons } from '@/store/selectors';

import { CategoryCardsField } from './CategoryCardsField';
import { CategoryImageField } from './CategoryImageField';
import { ColorField } from './ColorField';
import { DeleteCategoryDialog } from './DeleteCategoryDialog';
import { DuplicateNameNotice } from './DuplicateNameNotice';
import { useCategoryForm } from './useCategoryForm';

export function CategoryEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const { record: category, sourceRecord, isMissing } = useEditedRecord(selectCategories);
  const lessons = findLessonsUsingCategory(useAppSelector(selectLessons), category?.id ?? '');
  const { form, exitGuard, initialFile, errorMessage, draftWarning, setField, submitForm } =
    useCategoryForm(category, sourceRecord);
  const imageField = useImageField({
    initialFile,
    onChange: (hash) => setField('imageHash', hash),
  });
  const [imageHash, audioHash, color, cardIds] = useWatch({
    control: form.control,
    name: ['imageHash', 'audioHash', 'color', 'cardIds'],
  });
  if (isMissing) return <NotFoundScreen />;

  return (
    <EditorPage
      title={t(category ? 'categories.edit' : 'categories.new')}
      exitGuard={exitGuard}
      errorMessage={errorMessage}
      isBusy={imageField.isBusy}
      onSave={submitForm}
      scrollRef={scrollRef}
    >
      <CategoryImageField
        imageHash={imageHash}
        color={getCategoryColor({ color })}
        field={imageField}
        onRemove={() => setField('imageHash', undefined)}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('categories.name')}
          characterLimit={MAX_CATEGORY_NAME_LENGTH}
          requiredMessage={t('categories.nameRequired')}
          onSubmit={submitForm}
        />
      </CategoryImageField>
      <DuplicateNameNotice control={form.control} categoryId={category?.id} />
      <ColorField color={color} onChange={(value) => setField('color', value)} />
      <CategoryCardsField
        cardIds={cardIds}
        scrollRef={scrollRef}
        onChange={(ids) => setField('cardIds', ids)}
      />
      <VoiceClipField
        label={t('voice.recordName')}
        audioHash={audioHash}
        onChange={(hash) => setField('audioHash', hash)}
      />
      {lessons.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('categories.usedIn', { titles: formatLessonTitles(lessons, t) })}
        </Text>
      )}
      {category && (
        <EditorDeleteButton
          label={t('categories.delete.action')}
          exitGuard={exitGuard}
          renderDialog={(callbacks) => <DeleteCategoryDialog category={category} {...callbacks} />}
        />
      )}
      <DraftWarningDialog warning={draftWarning} />
    </EditorPage>
  );
}
