import { createContext, useContext } from 'react';

import type { Speaker } from '@/hooks/useSpeech';
import type { AccessSettings } from '@/lib/students/accessSettings';

/** A student's access settings, combined with the device's. */
export interface Access extends AccessSettings {
  soundOn: boolean;
  isScreenReaderOn: boolean;
  /** Shared by a screen's parts, so that new speech always replaces earlier speech. */
  speaker: Speaker;
}

export const AccessContext = createContext<Access | null>(null);

export function useAccess(): Access {
  const access = useContext(AccessContext);
  if (!access) throw new Error('useAccess was called outside AccessProvider');
  return access;
}
