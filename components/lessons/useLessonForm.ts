import pick from 'lodash/pick';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useEditorRegistration } from '@/components/forms/openEditors';
import { useEditorForm, type EditorForm } from '@/components/forms/useEditorForm';
import { useWriteAction } from '@/components/forms/useWriteAction';
import { MAX_LESSON_TITLE_LENGTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { saveLesson } from '@/lib/library/editLibrary';
import { findByIds } from '@/lib/library/indexById';
import { lessonSchema, type Lesson } from '@/lib/library/schemas';
import { formatCopyName } from '@/locales/formatCopyName';
import { selectLibraryIndex } from '@/store/librarySelectors';
import { updateLibrary } from '@/store/libraryThunks';
import type { RootState } from '@/store/types';

import { suggestLessonTitle } from './lessonText';

const FIELD_NAMES = [
  'title',
  'categoryIds',
  'feedback',
  'retryWrong',
  'excludedCardIds',
  'teachingOptions',
] as const;
const formSchema = lessonSchema.pick(FIELD_NAMES);

type LessonValues = Pick<Lesson, (typeof FIELD_NAMES)[number]>;

const NEW_LESSON_VALUES: LessonValues = {
  title: '',
  categoryIds: [],
  feedback: 'immediate',
  retryWrong: false,
};

interface LessonForm extends EditorForm<LessonValues> {
  /** The lesson as it would be saved now. It may be invalid. */
  editedLesson: Lesson;
  errorMessage: string | undefined;
  setCategoryIds: (categoryIds: string[]) => void;
  submitForm: () => void;
}

export function useLessonForm(
  lesson: Lesson | undefined,
  sourceRecord: Lesson | undefined,
): LessonForm {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const store = useStore<RootState>();
  const { runWrite, errorMessage } = useWriteAction();
  const [baseFields] = useState(() => ({
    id: lesson?.id ?? crypto.createId(),
    originId: lesson?.originId,
    updatedAt: new Date().toISOString(),
  }));
  const editorForm = useEditorForm<LessonValues>(formSchema, () => {
    if (sourceRecord)
      return {
        ...pick(sourceRecord, FIELD_NAMES),
        title: formatCopyName(sourceRecord.title, MAX_LESSON_TITLE_LENGTH, t),
      };
    return lesson ? pick(lesson, FIELD_NAMES) : NEW_LESSON_VALUES;
  });
  const { form, closeAfterSave, setField } = editorForm;
  const values = useWatch({ control: form.control, compute: (current: LessonValues) => current });
  // A category editor that was opened from this form can delete its category.
  const libraryIndex = useAppSelector(selectLibraryIndex);
  const existingCategoryIds = values.categoryIds.filter((id) =>
    libraryIndex.categoriesById.has(id),
  );

  function getSuggestedTitle(categoryIds: string[]): string {
    const { categoriesById } = selectLibraryIndex(store.getState());
    return suggestLessonTitle(findByIds(categoryIds, categoriesById), t);
  }

  /** The title follows the categories until the author writes their own. */
  function setCategoryIds(categoryIds: string[]): void {
    const previous = form.getValues();
    if (previous.title === '' || previous.title === getSuggestedTitle(previous.categoryIds)) {
      setField('title', getSuggestedTitle(categoryIds));
    }
    setField('categoryIds', categoryIds);
  }

  useEditorRegistration({
    getCheckpoint: () => ({
      pathname: `/lesson/${lesson?.id ?? 'new'}`,
      restoredValues: form.getValues(),
    }),
    onCategoryCreated: (id) => setCategoryIds([...form.getValues('categoryIds'), id]),
  });

  function saveValues(validValues: LessonValues): void {
    const savedLesson = { ...baseFields, ...validValues, updatedAt: new Date().toISOString() };
    runWrite(
      updateLibrary((library) => saveLesson(library, savedLesson)),
      closeAfterSave,
    );
  }

  function submitForm(): void {
    setField('categoryIds', existingCategoryIds);
    void form.handleSubmit(saveValues)();
  }

  return {
    ...editorForm,
    editedLesson: { ...baseFields, ...values, categoryIds: existingCategoryIds },
    errorMessage,
    setCategoryIds,
    submitForm,
  };
}
