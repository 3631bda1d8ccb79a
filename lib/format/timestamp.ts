import dayjs from 'dayjs';

/** ISO 8601 with milliseconds and the local offset, such as `2027-05-08T07:41:12.345+01:00`. */
export function formatLocalTimestamp(epochMs: number): string {
  return dayjs(epochMs).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

/** The local calendar day as `YYYY-MM-DD`, which sorts chronologically. */
export function formatLocalDay(time: number | Date): string {
  return dayjs(time).format('YYYY-MM-DD');
}
