import type { PaperSize } from '@/services/printer';

import { useServices } from './useServices';

const LETTER_REGION_SUBTAG = /-(US|CA|MX|CL|CO|CR|GT|PA|PH|PR|VE)\b/;

/** Returns the usual paper size of the device's region. */
export function usePaperSize(): PaperSize {
  const [languageTag = ''] = useServices().device.getLanguageTags();
  return LETTER_REGION_SUBTAG.test(languageTag) ? 'letter' : 'a4';
}
