import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

/** Turns each route file under `directory`, such as `card/[id].tsx`, into a URL. */
export function listRouteUrls(directory: string, id: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replaceAll(sep, '/')}`)
    .map((url) => url.replace(/\(\w+\)\/|(index)?\.tsx$/g, '').replace(/\[\w+\]/g, id));
}
