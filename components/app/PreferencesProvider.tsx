import type { ReactNode } from 'react';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveStudent, selectSettings } from '@/store/selectors';

/** Applies the display settings. In Student mode the student's own values take precedence. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useAppSelector(selectSettings);
  const student = useAppSelector(selectActiveStudent);
  const overrides = settings.mode === 'student' ? student?.accessSettings : undefined;
  return (
    <ThemeProvider
      theme={settings.theme}
      textScale={overrides?.textScale ?? settings.textScale}
      reduceMotion={overrides?.reduceMotion ?? settings.reduceMotion}
    >
      {children}
    </ThemeProvider>
  );
}
