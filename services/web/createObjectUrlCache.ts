interface ObjectUrlCache {
  getUrl(path: string): string | undefined;
  /** Returns the cached URL of `path`, or a new one for `blob`. */
  addBlob(path: string, blob: Blob): string;
  revokeUrl(path: string): void;
}

/** Beyond `capacity` entries, revokes the least recently used URL. */
export function createObjectUrlCache(capacity: number): ObjectUrlCache {
  // A Map iterates in insertion order, so reinserting on each use keeps the oldest entry first.
  const urlsByPath = new Map<string, string>();

  function getUrl(path: string): string | undefined {
    const url = urlsByPath.get(path);
    if (url) {
      urlsByPath.delete(path);
      urlsByPath.set(path, url);
    }
    return url;
  }

  function revokeUrl(path: string): void {
    const url = urlsByPath.get(path);
    if (url) URL.revokeObjectURL(url);
    urlsByPath.delete(path);
  }

  function addBlob(path: string, blob: Blob): string {
    const url = getUrl(path) ?? URL.createObjectURL(blob);
    urlsByPath.set(path, url);
    const [oldestPath] = urlsByPath.keys();
    if (oldestPath && urlsByPath.size > capacity) revokeUrl(oldestPath);
    return url;
  }

  return { getUrl, addBlob, revokeUrl };
}
