/** Returns local midnight of the day `dayOffset` days after `time`, in epoch milliseconds. */
export function getDayStartMs(time: string | number, dayOffset = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}
