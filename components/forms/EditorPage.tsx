import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useLayout } from '@/components/ui/useLayout';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';
import type { ExitGuard } from '@/hooks/useExitGuard';

import { DiscardDialog } from './DiscardDialog';

interface EditorPageProps {
  title: string;
  exitGuard: ExitGuard;
  /** Why the last save failed. Shown directly under the Save button. */
  errorMessage: string | undefined;
  /** Disables Save while an image is being prepared. */
  isBusy?: boolean;
  onSave: () => void;
  secondaryAction?: Pick<ButtonProps, 'label' | 'isDisabled' | 'onPress'>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function EditorPage({
  exitGuard,
  errorMessage,
  isBusy,
  onSave,
  secondaryAction,
  children,
  ...pageProps
}: EditorPageProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  return (
    // On Android a drag can only suspend a scroll view that is inside the gesture root.
    <GestureHandlerRootView>
      <Page
        {...pageProps}
        variant="form"
        actions={
          <>
            {!isNarrow && secondaryAction && (
              <Button
                {...secondaryAction}
                variant="plain"
                size="compact"
                maxTextScale={BAR_MAX_TEXT_SCALE}
              />
            )}
            <Button
              label={t('common.save')}
              size="compact"
              maxTextScale={BAR_MAX_TEXT_SCALE}
              isDisabled={isBusy}
              onPress={onSave}
            />
          </>
        }
        banner={errorMessage && <Notice tone="error" title={errorMessage} />}
      >
        {isNarrow && secondaryAction && (
          <Button {...secondaryAction} variant="secondary" size="compact" />
        )}
        {children}
        <DiscardDialog exitGuard={exitGuard} />
      </Page>
    </GestureHandlerRootView>
  );
}
