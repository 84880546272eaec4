/** The servers of one test or benchmark run use this port and the two after it. */
export const FIRST_PORT = Number(process.env.E2E_PORT ?? 4173);
export const SAMPLE_APP_PORT = FIRST_PORT + 1;
export const SAMPLE_APP_URL = getServerUrl(SAMPLE_APP_PORT);

interface ServerConfig {
  command: string;
  cwd: string;
  env: Record<string, string>;
  port: number;
}

/** Returns a Playwright `webServer` entry that serves `directory` as a single-page app. */
export function createServerConfig(directory: string, port: number): ServerConfig {
  const flags = '--single --no-clipboard --no-compression --no-port-switching --no-request-logging';
  return {
    command: `node node_modules/serve/build/main.js ${flags} --listen tcp://127.0.0.1:${port} "${directory}"`,
    cwd: process.cwd(),
    env: { NO_UPDATE_CHECK: '1' },
    port,
  };
}

export function getServerUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
