import { formatDayAndTime, formatDayLabel } from '@/lib/format/dateLabels';

it.each([
  ['2027-05-08', 'Today'],
  ['2027-05-07', 'Yesterday'],
  ['2027-05-01', 'Sat 1 May'],
  ['2026-12-31', '31 Dec 2026'],
])('labels %s as "%s" on 8 May 2027', (day, expectedLabel) => {
  expect(formatDayLabel(day, '2027-05-08')).toBe(expectedLabel);
});

it('shows the day and time of the zone where the capture was made', () => {
  expect(formatDayAndTime('2027-05-08T07:41:12.345+12:45', '2027-05-08')).toMatch(/^Today, 0?7.41/);
});
