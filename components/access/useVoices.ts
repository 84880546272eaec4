import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { isSameLanguage } from '@/lib/audio/isSameLanguage';
import type { Voice } from '@/services/sound';

/** Returns the on-device voices of the interface language, and none if they cannot be listed. */
export function useVoices(): Voice[] {
  const { speech } = useServices();
  const { language } = useTranslation().i18n;
  const [voices, setVoices] = useState<Voice[]>([]);
  useEffect(() => {
    speech.listVoices().then(setVoices, () => setVoices([]));
  }, [speech]);
  return voices.filter((voice) => isSameLanguage(voice.language, language));
}
