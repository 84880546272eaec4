import Send from 'lucide-react-native/icons/send';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

const SendResultsFlow = lazy(async () => ({
  default: (await import('./SendResultsFlow')).SendResultsFlow,
}));

/** Loads the package code on demand, which keeps it out of the student screens' bundle. */
export function LazySendResultsFlow({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Suspense>
      <SendResultsFlow onClose={onClose} />
    </Suspense>
  );
}

export function SendResultsButton(props: Omit<ButtonProps, 'label' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('share.results.send')}
        variant="secondary"
        icon={Send}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && <LazySendResultsFlow onClose={() => setIsOpen(false)} />}
    </>
  );
}
