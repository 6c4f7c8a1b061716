import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { Day, Instant } from "./model";
import { formatCount } from "./text";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has no daylight saving, so one offset gives its local time on any device or server.
const IST_OFFSET_MS = 5.5 * HOUR_MS;
const toIstIsoString = (at: Instant) => new Date(at + IST_OFFSET_MS).toISOString();

export const getDay = (at: Instant): Day => toIstIsoString(at).slice(0, 10);

/** "09:05:30" */
export const getTimeOfDay = (at: Instant) => toIstIsoString(at).slice(11, 19);

export const getYear = (at: Instant) => toIstIsoString(at).slice(0, 4);

export const getDayStart = (day: Day): Instant => Date.parse(day) - IST_OFFSET_MS;

/** The first instant after the day. */
export const getDayEnd = (day: Day): Instant => getDayStart(day) + DAY_MS;

export const addDays = (day: Day, days: number): Day => getDay(getDayStart(day) + days * DAY_MS);

export const getMonthStart = (day: Day): Day => `${day.slice(0, 8)}01`;

/** "7 Jan 2027" */
export const formatDay = (day: Day) => format(parseISO(day), "d MMM yyyy");

/** "7 Jan", with the year when it is not this one. */
export const formatNearDay = (day: Day, now: Instant) =>
  day.startsWith(getYear(now)) ? format(parseISO(day), "d MMM") : formatDay(day);

/** "7 Jan, 09:05" */
export const formatMoment = (at: Instant, now: Instant) =>
  `${formatNearDay(getDay(at), now)}, ${toIstIsoString(at).slice(11, 16)}`;

/** "today", "yesterday" or "4 Jan" */
export function formatRelativeDay(at: Instant, now: Instant): string {
  const day = getDay(at);
  if (day === getDay(now)) return "today";
  return day === getDay(now - DAY_MS) ? "yesterday" : formatNearDay(day, now);
}

/** "3 days", rounded down so that nobody seems slower than they are. */
export function formatWait(since: Instant, now: Instant): string {
  const waited = now - since;
  if (waited >= DAY_MS) return formatCount(Math.floor(waited / DAY_MS), "day");
  if (waited >= HOUR_MS) return formatCount(Math.floor(waited / HOUR_MS), "hour");
  return `${Math.max(1, Math.floor(waited / MINUTE_MS))} min`;
}
