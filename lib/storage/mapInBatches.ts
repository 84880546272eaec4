import chunk from 'lodash/chunk';

export const BATCH_SIZE = 100;

/**
 * Maps `items` with bounded concurrency. Rejects only after every started operation has settled,
 * so that a rollback never races with a write.
 */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    const operations = batch.map((item) => mapItem(item));
    await Promise.allSettled(operations);
    results.push(...(await Promise.all(operations)));
  }
  return results;
}
