import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { Day, Instant } from "./model";
import { counted } from "./text";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has no daylight saving, so one offset gives its wall clock on any device or server.
const IST_OFFSET_MS = 5.5 * HOUR_MS;
const wallClock = (at: Instant) => new Date(at + IST_OFFSET_MS).toISOString();

export const dayOf = (at: Instant): Day => wallClock(at).slice(0, 10);

export const yearOf = (at: Instant) => wallClock(at).slice(0, 4);

export const dayStart = (day: Day): Instant => Date.parse(day) - IST_OFFSET_MS;

/** The first instant after the day. */
export const dayEnd = (day: Day): Instant => dayStart(day) + DAY_MS;

export const daysAfter = (day: Day, days: number): Day => dayOf(dayStart(day) + days * DAY_MS);

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** "7 Jan 2027" */
export const formatDay = (day: Day) => format(parseISO(day), "d MMM yyyy");

/** "7 Jan", with the year when it is not this one. */
export const formatNearDay = (day: Day, now: Instant) =>
  day.startsWith(yearOf(now)) ? format(parseISO(day), "d MMM") : formatDay(day);

/** "7 Jan, 09:05" */
export const formatMoment = (at: Instant, now: Instant) =>
  `${formatNearDay(dayOf(at), now)}, ${wallClock(at).slice(11, 16)}`;

/** "today", "yesterday" or "4 Jan" */
export function nameDay(at: Instant, now: Instant): string {
  const day = dayOf(at);
  if (day === dayOf(now)) return "today";
  return day === dayOf(now - DAY_MS) ? "yesterday" : formatNearDay(day, now);
}

/** "3 days", rounded down so that nobody seems slower than they are. */
export function formatWait(since: Instant, now: Instant): string {
  const waited = now - since;
  if (waited >= DAY_MS) return counted(Math.floor(waited / DAY_MS), "day");
  if (waited >= HOUR_MS) return counted(Math.floor(waited / HOUR_MS), "hour");
  return `${Math.max(1, Math.floor(waited / MINUTE_MS))} min`;
}
