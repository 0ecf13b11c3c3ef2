import { DAY_MS, MINUTE_MS, SECOND_MS } from '@smart-lock/protocol';
import { z } from 'zod';
import { clipInterval, type Interval } from './intervals';

/** A calendar day with no zone, as `2027-03-12`. */
export type LocalDate = string;

export interface WallClock {
  date: LocalDate;
  /** 0 is Sunday. */
  weekday: number;
  /** Minutes since the wall clock's midnight. */
  minute: number;
}

/** A stretch of time in which a zone's clocks do not change. */
export interface OffsetSpan extends Interval {
  offset: number;
}

const CACHE_LIMIT = 4096;
const formats = new Map<string, Intl.DateTimeFormat>();
const spansByDay = new Map<string, OffsetSpan[]>();

function remember<Value>(cache: Map<string, Value>, key: string, compute: () => Value): Value {
  const known = cache.get(key);
  if (known) return known;
  if (cache.size >= CACHE_LIMIT) cache.clear();
  const value = compute();
  cache.set(key, value);
  return value;
}

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const digits = 'numeric';
  return remember(
    formats,
    timeZone,
    () =>
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        day: digits,
        hour: digits,
        minute: digits,
        second: digits,
      }),
  );
}

/** Reads plain `format()`, the part of Intl that Hermes has on both platforms. `at` is a whole second. */
function measureOffset(timezone: string, at: number): number {
  const [day, hour = 0, minute = 0, second = 0] = Array.from(
    formatFor(timezone).format(at).match(/\d+/g) ?? [],
    Number,
  );
  const timeOfDay = ((hour % 24) * 60 + minute) * MINUTE_MS + second * SECOND_MS;
  const utcMidnight = Math.floor(at / DAY_MS) * DAY_MS;
  const midnight = [utcMidnight - DAY_MS, utcMidnight + DAY_MS].find(
    (candidate) => new Date(candidate).getUTCDate() === day,
  );
  return (midnight ?? utcMidnight) + timeOfDay - at;
}

/** No zone changes its clocks twice in a day, so one bisection finds the change. */
function measureDay(timezone: string, start: number): OffsetSpan[] {
  const end = start + DAY_MS;
  const before = measureOffset(timezone, start);
  const after = measureOffset(timezone, end);
  if (before === after) return [{ start, end, offset: before }];
  let [low, high] = [start, end];
  while (high - low > SECOND_MS) {
    const middle = low + Math.floor((high - low) / 2 / SECOND_MS) * SECOND_MS;
    if (measureOffset(timezone, middle) === before) low = middle;
    else high = middle;
  }
  return [
    { start, end: high, offset: before },
    { start: high, end, offset: after },
  ];
}

/** Splits `range` wherever the zone's clocks change. */
export function offsetSpans(timezone: string, range: Interval): OffsetSpan[] {
  const spans: OffsetSpan[] = [];
  for (let day = Math.floor(range.start / DAY_MS) * DAY_MS; day < range.end; day += DAY_MS) {
    for (const span of remember(spansByDay, `${timezone} ${day}`, () => measureDay(timezone, day))) {
      const { start, end } = clipInterval(span, range);
      if (start >= end) continue;
      const last = spans[spans.length - 1];
      if (last?.offset === span.offset) last.end = end;
      else spans.push({ start, end, offset: span.offset });
    }
  }
  return spans;
}

export function wallClock(at: number, timezone: string): WallClock {
  const [span] = offsetSpans(timezone, { start: at, end: at + 1 });
  const wall = new Date(at + (span?.offset ?? 0));
  return {
    date: wall.toISOString().slice(0, 10),
    weekday: wall.getUTCDay(),
    minute: wall.getUTCHours() * 60 + wall.getUTCMinutes(),
  };
}

/** The first moment at which the wall clock reads `minute` on `date`, or has skipped past it. */
export function momentOf(date: LocalDate, minute: number, timezone: string): number {
  const wall = Date.parse(date) + minute * MINUTE_MS;
  const span = offsetSpans(timezone, { start: wall - DAY_MS, end: wall + DAY_MS }).find(
    ({ end, offset }) => wall < end + offset,
  );
  if (!span) throw new RangeError(`Not a date: ${date}`);
  return Math.max(span.start, wall - span.offset);
}

/** The `startsAt` of access that begins on this day. */
export function startOfDay(date: LocalDate, timezone: string): string {
  return new Date(momentOf(date, 0, timezone)).toISOString();
}

/** The `endsAt` of access that includes the whole of this day. */
export function endOfDay(date: LocalDate, timezone: string): string {
  return new Date(momentOf(date, DAY_MS / MINUTE_MS, timezone)).toISOString();
}

export function firstDay(startsAt: string, timezone: string): LocalDate {
  return wallClock(Date.parse(startsAt), timezone).date;
}

export function lastDay(endsAt: string, timezone: string): LocalDate {
  return wallClock(Date.parse(endsAt) - 1, timezone).date;
}

export function isTimezone(name: string): boolean {
  // Engines disagree on bare offsets such as +01:00, and Postgres reads their sign the other way.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    formatFor(name);
    return true;
  } catch {
    return false;
  }
}

const NOT_A_ZONE = 'Choose a time zone by its name, such as Europe/Berlin.';
export const timezoneSchema = z.string(NOT_A_ZONE).max(64, NOT_A_ZONE).refine(isTimezone, NOT_A_ZONE);
