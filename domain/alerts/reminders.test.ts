import assert from "node:assert/strict";
import { test } from "node:test";
import { getReminderTimes } from "./reminders";

const parseIst = (localTime: string) => Date.parse(`${localTime}+05:30`);

test("reminders are at 10:00 IST on each weekday of the next two weeks", () => {
  const expectedDays = ["04", "05", "06", "07", "08", "11", "12", "13", "14", "15"];
  assert.deepEqual(
    getReminderTimes(parseIst("2027-01-04T00:05")),
    expectedDays.map((day) => parseIst(`2027-01-${day}T10:00`)),
  );
});

test("just before 10:00 IST on a Friday, the first reminder is that day's", () => {
  assert.equal(getReminderTimes(parseIst("2027-01-08T09:59"))[0], parseIst("2027-01-08T10:00"));
});

test("from 10:00 IST on a Friday, the first reminder is Monday's", () => {
  assert.equal(getReminderTimes(parseIst("2027-01-08T10:00"))[0], parseIst("2027-01-11T10:00"));
});
