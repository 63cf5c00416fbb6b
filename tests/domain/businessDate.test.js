import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addDaysToDate,
  changeDayStartHour,
  formatLocalDateTime,
  getBusinessDate,
} from "@naqra/domain/businessDate";
import { formatFullDate, formatWeekdayDate } from "@naqra/domain/localeFormat";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";

const dates = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

for (const [localTime, expectedDate] of [
  ["2027-01-07T21:00:00", "2027-01-07"],
  ["2027-01-08T04:00:00", "2027-01-07"],
  ["2027-01-08T05:59:59.999", "2027-01-07"],
  ["2027-01-08T06:00:00", "2027-01-08"],
  ["2027-03-01T01:00:00", "2027-02-28"],
  ["2028-03-01T01:00:00", "2028-02-29"],
  ["2028-01-01T01:00:00", "2027-12-31"],
]) {
  test(`local time ${localTime} has the business date ${expectedDate}`, () => {
    const timeMs = Date.parse(`${localTime}+03:00`);

    assert.equal(getBusinessDate({ timeMs, utcOffsetMinutes: 180, dayStartHour: 6 }), expectedDate);
  });
}

test("the business date changes exactly at dayStartHour, for any UTC offset", () => {
  const venues = fc.record({
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    dayStartHour: fc.nat(23),
  });
  assertProperty(
    fc.property(dates, venues, (date, venue) => {
      const startMs =
        Date.parse(date) + (venue.dayStartHour * 60 - venue.utcOffsetMinutes) * 60_000;

      const businessDates = [-1, 0, 86_399_999, 86_400_000].map((elapsedMs) =>
        getBusinessDate({ ...venue, timeMs: startMs + elapsedMs }),
      );

      assert.deepEqual(businessDates, [
        addDaysToDate(date, -1),
        date,
        date,
        addDaysToDate(date, 1),
      ]);
    }),
  );
});

test("adds calendar days across month, year and leap-day boundaries", () => {
  assertProperty(
    fc.property(dates, fc.integer({ min: -1, max: 3650 }), (date, dayCount) => {
      const [year, month, day] = date.split("-").map(Number);
      const expectedDate = new Date(Date.UTC(year, month - 1, day + dayCount));

      assert.equal(addDaysToDate(date, dayCount), expectedDate.toISOString().slice(0, 10));
    }),
  );
});

test("formats a time at the venue's UTC offset", () => {
  assert.equal(formatLocalDateTime(Date.parse("2027-12-31T22:30:05Z"), 180), "2028-01-01 01:30:05");
});

test("formats an Arabic date with the Levantine month and the digits 0-9", () => {
  assert.equal(formatFullDate("2027-02-06", "ar"), "6 شباط 2027");
});

test("formats an English date with its weekday", () => {
  assert.equal(formatWeekdayDate("2027-12-31", "en"), "Friday 31 December");
});

const HOUR_MS = 3_600_000;
const FIRST_TIME_MS = Date.parse("2027-01-07T00:30Z");
const dayStartChanges = fc.array(
  fc.record({ dayStartHour: fc.nat(23), elapsedHours: fc.nat(30) }),
  { minLength: 1, maxLength: 5 },
);

/** Returns the venue before and after the last of `changes`, and the time of that change. */
function applyDayStartChanges(changes) {
  const venues = [{ dayStartHour: 6, previousDayStarts: [] }];
  let timeMs = FIRST_TIME_MS;
  for (const { dayStartHour, elapsedHours } of changes) {
    timeMs += elapsedHours * HOUR_MS;
    venues.push(changeDayStartHour(venues.at(-1), { dayStartHour, timeMs, utcOffsetMinutes: 0 }));
  }
  return { previousVenue: venues.at(-2), venue: venues.at(-1), changeTimeMs: timeMs };
}

function getUtcBusinessDate(venue, timeMs) {
  return getBusinessDate({ ...venue, timeMs, utcOffsetMinutes: 0 });
}

test("a change of dayStartHour keeps the date of every time up to the change", () => {
  assertProperty(
    fc.property(dayStartChanges, (changes) => {
      const { previousVenue, venue, changeTimeMs } = applyDayStartChanges(changes);

      for (let timeMs = FIRST_TIME_MS; timeMs <= changeTimeMs; timeMs += HOUR_MS) {
        assert.equal(getUtcBusinessDate(venue, timeMs), getUtcBusinessDate(previousVenue, timeMs));
      }
    }),
  );
});

test("a changed dayStartHour decides the date from 24 hours after the change", () => {
  assertProperty(
    fc.property(dayStartChanges, fc.integer({ min: 24, max: 72 }), (changes, elapsedHours) => {
      const { venue, changeTimeMs } = applyDayStartChanges(changes);
      const timeMs = changeTimeMs + elapsedHours * HOUR_MS;
      const { dayStartHour } = changes.at(-1);

      assert.equal(getUtcBusinessDate(venue, timeMs), getUtcBusinessDate({ dayStartHour }, timeMs));
    }),
  );
});
