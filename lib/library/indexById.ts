export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the records for `ids` in the same order, skipping ids that are not in the index. */
export function findByIds<T>(ids: readonly string[], recordsById: ReadonlyMap<string, T>): T[] {
  return ids.map((id) => recordsById.get(id)).filter((record) => record !== undefined);
}
