import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSpeech } from '@/hooks/useSpeech';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import type { AccessSettings } from '@/lib/students/accessSettings';
import { resolvePreferences } from '@/lib/students/resolvePreferences';
import { selectSettings } from '@/store/selectors';

import { AccessContext } from './useAccess';

const BACKGROUND_THEMES = { standard: undefined, black: 'dark', white: 'light' } as const;

interface AccessProviderProps {
  settings: AccessSettings | undefined;
  children: ReactNode;
}

/** Returns undefined until a phone has answered. A desktop relies on `isScreenReaderUser`. */
function useIsScreenReaderOn(isScreenReaderUser: boolean): boolean | undefined {
  const { screenReader } = useServices();
  const [isDetected, setIsDetected] = useState<boolean>();
  useEffect(() => {
    if (!screenReader.canDetectScreenReader) return;
    screenReader.isScreenReaderEnabled().then(setIsDetected, () => setIsDetected(false));
    return screenReader.addChangeListener(setIsDetected);
  }, [screenReader]);
  return screenReader.canDetectScreenReader ? isDetected : isScreenReaderUser;
}

/** Applies one student's access settings to `children`, in either mode. */
export function AccessProvider({
  settings = DEFAULT_ACCESS_SETTINGS,
  children,
}: AccessProviderProps): ReactNode {
  const deviceSettings = useAppSelector(selectSettings);
  const speaker = useSpeech({ voiceId: settings.voiceId, rate: settings.speechRate });
  const isScreenReaderOn = useIsScreenReaderOn(settings.isScreenReaderUser);
  const { soundOn, textScale, reduceMotion } = resolvePreferences(deviceSettings, settings);
  const access = useMemo(
    () =>
      isScreenReaderOn === undefined ? null : { ...settings, soundOn, isScreenReaderOn, speaker },
    [settings, soundOn, isScreenReaderOn, speaker],
  );
  // Mounting earlier would let the app speak over a screen reader.
  if (!access) return null;

  return (
    <ThemeProvider
      theme={BACKGROUND_THEMES[settings.background] ?? deviceSettings.theme}
      textScale={textScale}
      reduceMotion={reduceMotion}
    >
      <AccessContext value={access}>{children}</AccessContext>
    </ThemeProvider>
  );
}
