import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/settingsThunks';

import { NewPinPrompt } from './NewPinPrompt';
import { PinGate } from './PinGate';

export function PinSection(): ReactNode {
  const { t } = useTranslation();
  const hasPin = useAppSelector((state) => selectSettings(state).pinLock !== undefined);
  const [action, setAction] = useState<'set' | 'remove'>();
  const closeAction = (): void => setAction(undefined);
  return (
    <Section title={t('pin.sectionTitle')} footnote={t('pin.sectionFootnote')}>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t(hasPin ? 'pin.change' : 'pin.set')}
          hasChevron
          onPress={() => setAction('set')}
        />
        {hasPin && (
          <ListRow
            icon={LockOpen}
            title={t('pin.remove')}
            hasChevron
            onPress={() => setAction('remove')}
          />
        )}
      </RowGroup>
      {action && (
        <PinGate onCancel={closeAction}>
          {action === 'set' ? (
            <NewPinPrompt onClose={closeAction} />
          ) : (
            <RemovePinDialog onClose={closeAction} />
          )}
        </PinGate>
      )}
    </Section>
  );
}

function RemovePinDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  return (
    <ConfirmDialog
      title={t('pin.removeTitle')}
      message={t('pin.removeMessage')}
      confirmLabel={t('pin.confirmRemoval')}
      isDestructive
      errorMessage={errorMessage}
      onConfirm={() => runWrite(updateSettings({ pinLock: undefined }), onClose)}
      onCancel={onClose}
    />
  );
}
