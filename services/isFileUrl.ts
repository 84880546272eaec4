/** Tells a file that the system opens with the app from a link to a route. */
export function isFileUrl(url: string): boolean {
  return /^(file|content):/.test(url);
}
