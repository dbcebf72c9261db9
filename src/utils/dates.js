const MILLISECONDS_PER_DAY = 86_400_000;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** @typedef {string | number | Date} DateValue An ISO 8601 date or time, milliseconds or a Date. */

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/**
 * Converts `value` to a Date. A date without a time is local midnight, where `new Date` reads UTC.
 *
 * @param {DateValue} value
 */
export function toDate(value) {
  return new Date(ISO_DATE_PATTERN.test(value) ? `${value}T00:00:00` : value);
}

/** Returns the local calendar day of `value` as `YYYY-MM-DD`. */
export function toIsoDate(value) {
  const date = toDate(value);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-');
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `value`. */
export function addDays(value, dayCount) {
  const date = toDate(value);
  date.setDate(date.getDate() + dayCount);
  return toIsoDate(date);
}

/** Returns the number of local calendar days from `now` to `value`; negative in the past. */
export function getDaysUntil(value, now = Date.now()) {
  return (Date.parse(toIsoDate(value)) - Date.parse(toIsoDate(now))) / MILLISECONDS_PER_DAY;
}

/** Formats the local time on the 24-hour clock: `09:05`. */
export function formatTime(value) {
  const date = toDate(value);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Formats a duration as a timer: `0:42`, `4:12`, `1:02:03`. */
export function formatDuration(totalSeconds) {
  const seconds = Math.floor(totalSeconds);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const head = hours > 0 ? `${hours}:${padTwoDigits(minutes % 60)}` : minutes;
  return `${head}:${padTwoDigits(seconds % 60)}`;
}
