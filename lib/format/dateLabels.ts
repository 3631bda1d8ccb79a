import dayjs from 'dayjs';

const NO_BREAK_SPACE = '\u00A0';
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Follows the 12-hour or 24-hour convention of the phone's locale. */
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });

/** Formats the time of day in the offset of `timestamp`, so a capture keeps its time after the user travels. */
export function formatTimeOfDay(timestamp: string): string {
  return TIME_FORMAT.format(new Date(`${timestamp.slice(0, WALL_CLOCK_LENGTH)}Z`));
}

/** Formats `day` as "Today", "Yesterday", "Sat 8 May" or "8 May 2026". Both parameters are `YYYY-MM-DD`. */
export function formatDayLabel(day: string, today: string): string {
  const date = dayjs(day);
  if (day === today) return 'Today';
  if (date.add(1, 'day').isSame(today, 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

export function formatLongDate(date: Date): string {
  return dayjs(date).format('D MMM YYYY');
}

/** Formats `timestamp` as "Today, 7:41 AM". */
export function formatDayAndTime(timestamp: string, today: string): string {
  const [day] = timestamp.split('T');
  return `${formatDayLabel(day, today)}, ${formatTimeOfDay(timestamp).replaceAll(' ', NO_BREAK_SPACE)}`;
}
