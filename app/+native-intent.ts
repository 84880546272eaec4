import { isFileUrl } from '@/services/isFileUrl';

/** A file URL is not a route: `IncomingFiles` delivers it. Null keeps the current screen. */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(event.path)) return event.path;
  return event.initial ? '/' : null;
}
