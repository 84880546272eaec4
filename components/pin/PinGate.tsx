import { useState, type ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/selectors';

import { PinPrompt } from './PinPrompt';

interface PinGateProps {
  onCancel: () => void;
  children: ReactNode;
}

/** Asks for the PIN, if one is set when it mounts, and then renders `children`. */
export function PinGate({ onCancel, children }: PinGateProps): ReactNode {
  const lock = useAppSelector((state) => selectSettings(state).pinLock);
  const [isUnlocked, setIsUnlocked] = useState(!lock);
  if (isUnlocked || !lock) return children;
  return <PinPrompt lock={lock} onUnlock={() => setIsUnlocked(true)} onCancel={onCancel} />;
}
