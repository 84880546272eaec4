import type { i18n } from 'i18next';

const KILOBYTES = { name: 'kilobytes', sizeBytes: 1e3 } as const;
const LARGER_UNITS = [
  { name: 'gigabytes', sizeBytes: 1e9 },
  { name: 'megabytes', sizeBytes: 1e6 },
] as const;

/** Returns a size such as "4.2 MB" or "38 MB", and "1 KB" at least. */
export function formatFileSize(sizeBytes: number, { t, language }: i18n): string {
  const unit = LARGER_UNITS.find((candidate) => sizeBytes >= candidate.sizeBytes) ?? KILOBYTES;
  const unitCount = Math.max(1, sizeBytes / unit.sizeBytes);
  const size = unitCount.toLocaleString(language, {
    maximumFractionDigits: unitCount < 10 ? 1 : 0,
  });
  return t(`share.size.${unit.name}`, { size });
}
