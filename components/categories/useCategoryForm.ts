import pick from 'lodash/pick';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { useOpenEditor } from '@/components/forms/editorInput';
import { useEditorRegistration, useEnclosingEditor } from '@/components/forms/openEditors';
import { useEditorForm, type EditorForm } from '@/components/forms/useEditorForm';
import { useImageDrop } from '@/components/images/useImageDrop';
import { useLibraryEdit, type DraftWarning } from '@/components/lessons/useLibraryEdit';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { findLeastUsedColor } from '@/lib/library/categoryColor';
import { saveCategory } from '@/lib/library/editLibrary';
import { categorySchema, type Category } from '@/lib/library/schemas';
import { formatCopyName } from '@/locales/formatCopyName';
import { selectCategories } from '@/store/selectors';

const FIELD_NAMES = ['name', 'imageHash', 'audioHash', 'color', 'cardIds'] as const;
const formSchema = categorySchema.pick(FIELD_NAMES);

export type CategoryValues = Pick<Category, (typeof FIELD_NAMES)[number]>;

interface CategoryForm extends EditorForm<CategoryValues> {
  errorMessage: string | undefined;
  draftWarning: DraftWarning | undefined;
  submitForm: () => void;
}

export function useCategoryForm(
  category: Category | undefined,
  sourceRecord: Category | undefined,
): CategoryForm {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const categories = useAppSelector(selectCategories);
  const { requestEdit, ...editState } = useLibraryEdit();
  const editorForm = useEditorForm<CategoryValues>(formSchema, () => {
    if (sourceRecord)
      return {
        ...pick(sourceRecord, FIELD_NAMES),
        name: formatCopyName(sourceRecord.name, MAX_CATEGORY_NAME_LENGTH, t),
      };
    return category
      ? pick(category, FIELD_NAMES)
      : { name: '', color: findLeastUsedColor(categories), cardIds: [] };
  });
  const { form, closeAfterSave, setField } = editorForm;

  const lessonEditorRef = useEnclosingEditor('onCategoryCreated');
  useEditorRegistration({
    getCheckpoint: () => ({
      pathname: `/category/${category?.id ?? 'new'}`,
      restoredValues: form.getValues(),
    }),
    onCardsSaved: (cardIds) => setField('cardIds', union(form.getValues('cardIds'), cardIds)),
  });

  const openEditor = useOpenEditor();
  useImageDrop((files) => openEditor('/add-pictures', { files }));

  function saveValues(values: CategoryValues): void {
    const savedCategory = {
      ...values,
      id: category?.id ?? crypto.createId(),
      originId: category?.originId,
      updatedAt: new Date().toISOString(),
    };
    requestEdit(
      (library) => saveCategory(library, savedCategory),
      () => {
        if (!category) lessonEditorRef?.current.onCategoryCreated?.(savedCategory.id);
        closeAfterSave();
      },
    );
  }

  return { ...editorForm, ...editState, submitForm: () => void form.handleSubmit(saveValues)() };
}
