/** Returns the day and the month in the device's order: "3 March" or "March 3". */
export function formatDayAndMonth(epochMs: number): string {
  return new Date(epochMs).toLocaleDateString(undefined, { day: 'numeric', month: 'long' });
}
