import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform } from 'react-native';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useAppSelector } from '@/hooks/useAppStore';
import { resolvePreferences } from '@/lib/students/resolvePreferences';
import { selectActiveStudent, selectSettings } from '@/store/selectors';

/** Applies the display settings. In Student mode the student's own values take precedence. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useAppSelector(selectSettings);
  const student = useAppSelector(selectActiveStudent);
  const overrides = settings.mode === 'student' ? student?.accessSettings : undefined;
  const { textScale, reduceMotion } = resolvePreferences(settings, overrides);

  // Makes the system's pickers, share sheet and navigation bar follow the chosen theme.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(settings.theme === 'system' ? 'unspecified' : settings.theme);
  }, [settings.theme]);

  return (
    <ThemeProvider theme={settings.theme} textScale={textScale} reduceMotion={reduceMotion}>
      {children}
    </ThemeProvider>
  );
}
