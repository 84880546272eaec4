import { array, string } from 'yup';

import { useOpenEditor } from '@/components/forms/editorInput';
import { useEditorRegistration } from '@/components/forms/openEditors';
import { useEditorForm, type EditorForm } from '@/components/forms/useEditorForm';
import { useImageDrop } from '@/components/images/useImageDrop';
import { useImageField, type ImageField } from '@/components/images/useImageField';
import { useLibraryEdit, type DraftWarning } from '@/components/lessons/useLibraryEdit';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { findCategoriesUsingCards, saveCard } from '@/lib/library/editLibrary';
import { getLabelFromFileName } from '@/lib/library/getLabelFromFileName';
import { cardSchema, type Card } from '@/lib/library/schemas';
import type { InputFile } from '@/services/fileTransfer';
import { selectCategories } from '@/store/selectors';

const formSchema = cardSchema
  .pick(['label', 'description', 'imageHash', 'audioHash'])
  .shape({ categoryIds: array(string().required()).required() });

interface CardValues extends Pick<Card, 'label' | 'audioHash'> {
  description: string;
  /** Empty until an image is added. */
  imageHash: string;
  categoryIds: string[];
}

interface CardForm extends EditorForm<CardValues> {
  imageField: ImageField;
  errorMessage: string | undefined;
  draftWarning: DraftWarning | undefined;
  receiveFiles: (files: InputFile[]) => void;
  submitForm: () => void;
}

export function useCardForm(card: Card | undefined): CardForm {
  const { crypto } = useServices();
  const openEditor = useOpenEditor();
  const categories = useAppSelector(selectCategories);
  const { requestEdit, ...editState } = useLibraryEdit();
  const editorForm = useEditorForm<CardValues>(formSchema, () => ({
    label: card?.label ?? '',
    description: card?.description ?? '',
    imageHash: card?.imageHash ?? '',
    audioHash: card?.audioHash,
    categoryIds: card ? findCategoriesUsingCards(categories, [card.id]).map(({ id }) => id) : [],
  }));
  const { form, hasChanges, closeAfterSave, initialFile, setField } = editorForm;
  const imageField = useImageField({
    initialFile,
    onChange: (hash) => setField('imageHash', hash),
  });
  useEditorRegistration({
    getCheckpoint: () => ({
      pathname: `/card/${card?.id ?? 'new'}`,
      restoredValues: form.getValues(),
    }),
  });

  async function importFile(file: InputFile): Promise<void> {
    const imageHash = await imageField.importFile(file);
    if (imageHash && form.getValues('label') === '') {
      setField('label', getLabelFromFileName(file.name));
    }
  }

  /** Several files become several cards. This editor stays underneath only if it has input. */
  function receiveFiles(files: InputFile[]): void {
    if (files.length > 1)
      openEditor('/add-pictures', { files }, hasChanges || card ? 'push' : 'replace');
    else if (files[0]) void importFile(files[0]);
  }

  useImageDrop(receiveFiles);

  function saveValues({ categoryIds, description, ...values }: CardValues): void {
    const updatedAt = new Date().toISOString();
    const savedCard: Card = {
      ...values,
      id: card?.id ?? crypto.createId(),
      originId: card?.originId,
      description: description || undefined,
      createdAt: card?.createdAt ?? updatedAt,
      updatedAt,
    };
    requestEdit((library) => saveCard(library, savedCard, categoryIds), closeAfterSave);
  }

  return {
    ...editorForm,
    ...editState,
    imageField,
    receiveFiles,
    submitForm: () => void form.handleSubmit(saveValues)(),
  };
}
