import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorDeleteButton } from '@/components/forms/EditorDeleteButton';
import { EditorPage } from '@/components/forms/EditorPage';
import { FormTextField } from '@/components/forms/FormTextField';
import { useEditedRecord } from '@/components/forms/useEditedRecord';
import { DraftWarningDialog } from '@/components/lessons/DraftWarningDialog';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { IconButton } from '@/components/ui/IconButton';
import { VoiceClipField } from '@/components/voice/VoiceClipField';
import { MAX_CARD_DESCRIPTION_LENGTH, MAX_CARD_LABEL_LENGTH } from '@/constants/limits';
import { useSpeech } from '@/hooks/useSpeech';
import { selectCards } from '@/store/selectors';

import { CardCategoriesField } from './CardCategoriesField';
import { CardImageField } from './CardImageField';
import { DeleteCardsDialog } from './DeleteCardsDialog';
import { useCardForm } from './useCardForm';

export function CardEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { speakPhrases, stopSpeech } = useSpeech();
  const { record: card, isMissing } = useEditedRecord(selectCards);
  const {
    form,
    exitGuard,
    imageField,
    errorMessage,
    draftWarning,
    setField,
    receiveFiles,
    submitForm,
  } = useCardForm(card);
  const [imageHash, audioHash, categoryIds] = useWatch({
    control: form.control,
    name: ['imageHash', 'audioHash', 'categoryIds'],
  });
  const { errors } = useFormState({ control: form.control });
  if (isMissing) return <NotFoundScreen />;

  function speakCard(): void {
    const texts = form.getValues(['label', 'description']).filter((text) => text.trim() !== '');
    void speakPhrases(texts.map((text) => ({ text })));
  }

  return (
    <EditorPage
      title={t(card ? 'cards.edit' : 'cards.new')}
      exitGuard={exitGuard}
      errorMessage={errorMessage}
      isBusy={imageField.isBusy}
      onSave={submitForm}
    >
      <CardImageField
        imageHash={imageHash}
        field={imageField}
        isInvalid={errors.imageHash !== undefined}
        isMultiple={!card && imageHash === ''}
        onPick={receiveFiles}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('cards.label')}
        characterLimit={MAX_CARD_LABEL_LENGTH}
        requiredMessage={t('cards.labelRequired')}
        onSubmit={submitForm}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('cards.description')}
        characterLimit={MAX_CARD_DESCRIPTION_LENGTH}
        multiline
        blurOnSubmit
        onSubmit={submitForm}
        trailing={<IconButton icon={Volume2} label={t('cards.listen')} onPress={speakCard} />}
      />
      <VoiceClipField
        label={t('voice.record')}
        onRecordingStart={stopSpeech}
        audioHash={audioHash}
        onChange={(hash) => setField('audioHash', hash)}
      />
      <CardCategoriesField
        categoryIds={categoryIds}
        onChange={(ids) => setField('categoryIds', ids)}
      />
      {card && (
        <EditorDeleteButton
          label={t('cards.delete.action')}
          exitGuard={exitGuard}
          renderDialog={(callbacks) => <DeleteCardsDialog cardIds={[card.id]} {...callbacks} />}
        />
      )}
      <DraftWarningDialog warning={draftWarning} />
    </EditorPage>
  );
}
