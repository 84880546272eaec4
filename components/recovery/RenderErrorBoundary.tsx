import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';

import { RecoveryScreen } from './RecoveryScreen';

interface BoundaryState {
  hasError: boolean;
}

function RenderErrorScreen({ onRemount }: { onRemount: () => void }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <RecoveryScreen
      icon={Wrench}
      title={t('recovery.renderError.title')}
      message={t('recovery.renderError.message')}
    >
      <Button
        label={t('recovery.renderError.restart')}
        size="large"
        onPress={device.reloadAtRootUrl ?? onRemount}
      />
    </RecoveryScreen>
  );
}

/** Shows a recovery screen in place of `children` that threw. React itself logs the error. */
export class RenderErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRemount={() => this.setState({ hasError: false })} />;
  }
}
