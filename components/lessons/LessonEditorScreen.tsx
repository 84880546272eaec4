import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorDeleteButton } from '@/components/forms/EditorDeleteButton';
import { EditorPage } from '@/components/forms/EditorPage';
import { FormTextField } from '@/components/forms/FormTextField';
import { useEditedRecord } from '@/components/forms/useEditedRecord';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { TeachingOptionsRow } from '@/components/player/TeachingOptionsRow';
import { useOpenPreview } from '@/components/player/useOpenPreview';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_LESSON_TITLE_LENGTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { listUniqueCards, resolveLesson } from '@/lib/library/resolveLesson';
import type { Lesson } from '@/lib/library/schemas';
import { isDraftLesson } from '@/lib/library/validateLesson';
import { selectLibraryIndex } from '@/store/librarySelectors';
import { selectLessons } from '@/store/selectors';

import { CategoryImageHint } from './CategoryImageHint';
import { DeleteLessonDialog } from './DeleteLessonDialog';
import { LessonCategoriesField } from './LessonCategoriesField';
import { LessonValidationNotices } from './LessonValidationNotices';
import { useLessonForm } from './useLessonForm';

const FEEDBACK_MODES: readonly Lesson['feedback'][] = ['immediate', 'none'];

export function LessonEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();
  const libraryIndex = useAppSelector(selectLibraryIndex);
  const { record: lesson, sourceRecord, isMissing } = useEditedRecord(selectLessons);
  const { form, exitGuard, editedLesson, errorMessage, setField, setCategoryIds, submitForm } =
    useLessonForm(lesson, sourceRecord);
  const { errors } = useFormState({ control: form.control });
  if (isMissing) return <NotFoundScreen />;
  const resolvedLesson = resolveLesson(editedLesson, libraryIndex);
  const isDraft = isDraftLesson(resolvedLesson);

  return (
    <EditorPage
      title={t(lesson ? 'lessons.edit' : 'lessons.new')}
      exitGuard={exitGuard}
      errorMessage={errorMessage}
      onSave={submitForm}
      secondaryAction={{
        label: t('lessons.preview'),
        isDisabled: isDraft,
        onPress: () => openPreview(editedLesson),
      }}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('lessons.title')}
        characterLimit={MAX_LESSON_TITLE_LENGTH}
        requiredMessage={t('lessons.titleRequired')}
        onSubmit={submitForm}
      />
      <LessonCategoriesField
        lesson={resolvedLesson}
        isInvalid={errors.categoryIds !== undefined}
        onChange={setCategoryIds}
      />
      <LessonValidationNotices
        lesson={resolvedLesson}
        onChangeExcludedCardIds={(cardIds) => setField('excludedCardIds', cardIds)}
      />
      {!isDraft && <CategoryImageHint categories={resolvedLesson.categories} />}
      <Section
        title={t('lessons.feedback.title')}
        footnote={t(`lessons.feedback.descriptions.${editedLesson.feedback}`)}
      >
        <SegmentedControl
          label={t('lessons.feedback.title')}
          options={FEEDBACK_MODES.map((value) => ({
            value,
            label: t(`lessons.feedback.${value}`),
          }))}
          value={editedLesson.feedback}
          onChange={(feedback) => setField('feedback', feedback)}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          title={t('lessons.retryWrong')}
          value={editedLesson.retryWrong}
          onChange={(retryWrong) => setField('retryWrong', retryWrong)}
        />
        <TeachingOptionsRow
          value={editedLesson.teachingOptions}
          feedback={editedLesson.feedback}
          cardCount={listUniqueCards(resolvedLesson).length}
          onChange={(options) => setField('teachingOptions', options)}
        />
      </RowGroup>
      {lesson && (
        <EditorDeleteButton
          label={t('lessons.delete.action')}
          exitGuard={exitGuard}
          renderDialog={(callbacks) => <DeleteLessonDialog lesson={lesson} {...callbacks} />}
        />
      )}
    </EditorPage>
  );
}
