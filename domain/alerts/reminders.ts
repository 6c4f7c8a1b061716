import { addDays, getDay, getDayStart } from "../days";
import type { Day, Instant } from "../model";

const REMINDER_TIME_OF_DAY_MS = 10 * 60 * 60 * 1000;

/** Reminders continue for this long if neither the app nor its background task runs again. */
const SCHEDULED_DAY_COUNT = 14;

const SUNDAY = 0;
const SATURDAY = 6;

const isWeekday = (day: Day) => ![SATURDAY, SUNDAY].includes(new Date(day).getUTCDay());

/** The instants after `now` at which it is 10:00 IST on a Monday to Friday. */
export function getReminderTimes(now: Instant): Instant[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addDays(getDay(now), index))
    .filter(isWeekday)
    .map((day) => getDayStart(day) + REMINDER_TIME_OF_DAY_MS)
    .filter((time) => time > now);
}
