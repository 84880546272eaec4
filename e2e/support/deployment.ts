import { cpSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FIRST_PORT } from './staticServer';

/** The document root of a static host, outside the checkout. */
export const DEPLOYMENT_DIRECTORY = join(tmpdir(), `cubby-sort-deployment-${FIRST_PORT}`);

export function createDeployment(): void {
  cpSync('dist', DEPLOYMENT_DIRECTORY, { recursive: true });
}

export function deleteDeployment(): void {
  rmSync(DEPLOYMENT_DIRECTORY, { recursive: true, force: true });
}
