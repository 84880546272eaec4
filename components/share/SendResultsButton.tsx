import Send from 'lucide-react-native/icons/send';
import { Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

interface SendResultsButtonProps extends Omit<ButtonProps, 'label' | 'onPress'> {
  /** `SendResultsFlow`, or its deferred form on a screen of the initial bundle. */
  Flow: ComponentType<{ onClose: () => void }>;
}

export function SendResultsButton({ Flow, ...buttonProps }: SendResultsButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('share.results.send')}
        variant="secondary"
        icon={Send}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Suspense>{isOpen && <Flow onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}
