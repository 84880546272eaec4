/** Returns the id that a record shares with all of its imported copies. */
export function getOriginId(record: { id: string; originId?: string }): string {
  return record.originId ?? record.id;
}
