const DAY_MS = 24 * 60 * 60 * 1000;
const WEEK_DAY_COUNT = 7;

/** Rounded, because a day is 23 or 25 hours long when the clocks change. */
function countCalendarDays(from: Date, to: Date): number {
  const getMidnightMs = (date: Date) => new Date(date).setHours(0, 0, 0, 0);
  return Math.round((getMidnightMs(to) - getMidnightMs(from)) / DAY_MS);
}

/** Formats a past instant in the device's locale: "9:41", `yesterdayText`, "Monday", "3 Jan". */
export function formatRecentTime(epochMs: number, yesterdayText: string, now = new Date()): string {
  const date = new Date(epochMs);
  const dayCount = countCalendarDays(date, now);
  if (dayCount <= 0) return date.toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  if (dayCount === 1) return yesterdayText;
  if (dayCount < WEEK_DAY_COUNT) return date.toLocaleDateString([], { weekday: 'long' });
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString([], { day: 'numeric', month: 'short', year });
}
