import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { resolveLanguageTag } from '@/lib/settings/resolveLanguageTag';
import { createI18n } from '@/locales/i18n';
import { selectSettings } from '@/store/selectors';

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const chosenCode = useAppSelector((state) => selectSettings(state).language);
  const languageTag = resolveLanguageTag(chosenCode, device.getLanguageTags());
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);

  useEffect(() => device.setDocumentLanguage(languageTag), [device, languageTag]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
