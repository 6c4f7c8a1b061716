import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import {
  getDayEnd,
  getDay,
  addDays,
  getDayStart,
  getMonthStart,
  formatDay,
  formatMoment,
  formatWait,
  formatRelativeDay,
  getYear,
} from "./days";

const at = Date.parse;

const minutesBehindUtc = {
  UTC: 0,
  "Asia/Kolkata": -330,
  "America/Los_Angeles": 480,
  "America/Santiago": 180,
  "Pacific/Kiritimati": -840,
};

for (const [zone, offset] of Object.entries(minutesBehindUtc)) {
  describe(`on a device set to ${zone}`, () => {
    before(() => {
      process.env.TZ = zone;
      assert.equal(new Date("2027-01-15").getTimezoneOffset(), offset);
    });

    test("18:40 UTC on 31 March is 1 April", () => {
      const closedAt = at("2027-03-31T18:40Z");
      assert.equal(formatDay(getDay(closedAt)), "1 Apr 2027");
      assert.equal(formatMoment(closedAt, closedAt), "1 Apr, 00:10");
      assert.equal(getMonthStart(getDay(closedAt)), "2027-04-01");
    });

    test("a day holds its first and last millisecond in India, and not their neighbours", () => {
      const [start, end] = [getDayStart("2027-03-05"), getDayEnd("2027-03-05")];
      assert.deepEqual([start, end], [at("2027-03-05T00:00+05:30"), at("2027-03-06T00:00+05:30")]);
      assert.deepEqual([start - 1, start, end - 1, end].map(getDay), [
        "2027-03-04",
        "2027-03-05",
        "2027-03-05",
        "2027-03-06",
      ]);
    });

    test("the year turns at midnight in India", () => {
      assert.equal(getYear(at("2026-12-31T18:29:59.999Z")), "2026");
      assert.equal(getYear(at("2026-12-31T18:30:00Z")), "2027");
    });

    test("days are counted across years, leap days and other countries' clock changes", () => {
      assert.equal(addDays("2027-01-01", -1), "2026-12-31");
      assert.equal(addDays("2028-02-28", 1), "2028-02-29");
      assert.equal(addDays("2027-03-13", 2), "2027-03-15");
      // Santiago's clocks skip this midnight.
      assert.equal(formatDay("2027-09-05"), "5 Sep 2027");
    });

    test("today and yesterday go by India's calendar, and only another year is named", () => {
      const now = at("2027-01-03T00:00+05:30");
      const moments = [now, now - 1, at("2027-01-01T23:59+05:30"), at("2026-12-31T23:59+05:30")];
      assert.deepEqual(
        moments.map((moment) => formatRelativeDay(moment, now)),
        ["today", "yesterday", "1 Jan", "31 Dec 2026"],
      );
    });
  });
}

test("a wait is rounded down, and is a minute at least even on a slow clock", () => {
  const waits = [-5, 0, 59.9, 60, 1439, 1440, 4319].map((minutes) => formatWait(0, minutes * 60_000));
  assert.deepEqual(waits, ["1 min", "1 min", "59 min", "1 hour", "23 hours", "1 day", "2 days"]);
});
