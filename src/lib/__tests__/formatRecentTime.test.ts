import { formatRecentTime } from '../formatRecentTime';

const NOW = new Date(2027, 0, 10, 0, 30);

test.each([
  ['today', new Date(2027, 0, 10, 0, 5), /[:.]05/],
  ['before midnight', new Date(2027, 0, 9, 23, 55), /^Yesterday$/],
  ['six days ago', new Date(2027, 0, 4, 12), /^\D+$/],
  ['a week ago', new Date(2027, 0, 3, 12), /^(?!.*2027).*3/],
  ['last year', new Date(2026, 11, 20, 12), /2026/],
])('formats a time from %s', (_name, date, expectedPattern) => {
  expect(formatRecentTime(date.getTime(), 'Yesterday', NOW)).toMatch(expectedPattern);
});
