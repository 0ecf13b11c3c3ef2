import { DAY_MS, MINUTE_MS } from '@smart-lock/protocol';
import { z } from 'zod';
import { clipInterval, mergeIntervals, type Interval } from './intervals';
import { offsetSpans, type LocalDate, type OffsetSpan } from './zone';

export const DAY_MINUTES = 1440;
export const MAX_WINDOWS = 70;

function wholeNumber(min: number, max: number, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

/** An `endMin` below `startMin` runs past midnight, into the next weekday. */
export const windowSchema = z
  .object({
    weekday: wholeNumber(0, 6, 'A weekday is 0 (Sunday) to 6 (Saturday).'),
    startMin: wholeNumber(0, DAY_MINUTES - 1, 'A window starts between 00:00 and 23:59.'),
    endMin: wholeNumber(0, DAY_MINUTES, 'A window ends between 00:00 and 24:00.'),
  })
  .refine(({ startMin, endMin }) => startMin !== endMin, {
    path: ['endMin'],
    message: "A window can't start and end at the same time.",
  });
export type WeeklyWindow = z.infer<typeof windowSchema>;

export const windowsSchema = z
  .array(windowSchema, 'Weekly windows must be a list.')
  .max(MAX_WINDOWS, `A schedule can have up to ${MAX_WINDOWS} weekly windows.`);

const momentSchema = z.iso
  .datetime({ offset: true, error: 'Give a date and time with its zone, such as 2027-03-12T09:00:00Z.' })
  .refine((text) => text >= '1971' && text < '9999', 'Give a year from 1971 to 9998.');

/** Check the three together with `scheduleProblem`. No windows means at any hour. */
export const scheduleSchema = z.object({
  startsAt: momentSchema.nullable(),
  endsAt: momentSchema.nullable(),
  windows: windowsSchema,
});

export interface Schedule extends z.infer<typeof scheduleSchema> {
  /** Whole days on which the schedule does not apply: a site's holidays. */
  closedDates?: LocalDate[];
}

export const ALWAYS: Schedule = { startsAt: null, endsAt: null, windows: [] };

const EVERY_DAY: WeeklyWindow[] = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  startMin: 0,
  endMin: DAY_MINUTES,
}));

/** A window's part in each of the days that it touches, in minutes. */
function partsOnDay({ weekday, startMin, endMin }: WeeklyWindow, day: number): Interval[] {
  const overnight = endMin < startMin;
  if (weekday === day) return [{ start: startMin, end: overnight ? DAY_MINUTES : endMin }];
  return overnight && (weekday + 1) % 7 === day ? [{ start: 0, end: endMin }] : [];
}

function windowsInSpan(windows: WeeklyWindow[], closedDates: LocalDate[], span: OffsetSpan): Interval[] {
  const intervals: Interval[] = [];
  const firstMidnight = Math.floor((span.start + span.offset) / DAY_MS) * DAY_MS;
  for (let midnight = firstMidnight; midnight < span.end + span.offset; midnight += DAY_MS) {
    const day = new Date(midnight);
    if (closedDates.length > 0 && closedDates.includes(day.toISOString().slice(0, 10))) continue;
    const origin = midnight - span.offset;
    for (const { start, end } of windows.flatMap((window) => partsOnDay(window, day.getUTCDay()))) {
      intervals.push(
        clipInterval({ start: origin + start * MINUTE_MS, end: origin + end * MINUTE_MS }, span),
      );
    }
  }
  return intervals;
}

function datesOf({ startsAt, endsAt }: Schedule): Interval {
  return { start: startsAt ? Date.parse(startsAt) : -Infinity, end: endsAt ? Date.parse(endsAt) : Infinity };
}

function intervalsOf(schedule: Schedule, timezone: string, range: Interval): Interval[] {
  const { windows, closedDates = [] } = schedule;
  const bounds = clipInterval(datesOf(schedule), range);
  if (bounds.start >= bounds.end) return [];
  if (windows.length === 0 && closedDates.length === 0) return [bounds];
  return offsetSpans(timezone, bounds).flatMap((span) =>
    windowsInSpan(windows.length > 0 ? windows : EVERY_DAY, closedDates, span),
  );
}

/**
 * The moments in `range` that any of the schedules allows, sorted and merged. A moment is allowed when the
 * wall clock is inside a window, so an hour that daylight saving skips never is, and a repeated one is twice.
 */
export function allowedIntervals(
  schedules: readonly Schedule[],
  timezone: string,
  range: Interval,
): Interval[] {
  return mergeIntervals(schedules.flatMap((schedule) => intervalsOf(schedule, timezone, range)));
}

/** Two weeks hold every weekly window, even one that daylight saving skips once. */
const SEARCH_MS = 15 * DAY_MS;

/** The interval that holds `now`, or else the next one. Its end is cut off some two weeks after its start. */
export function nextAllowed(
  schedules: readonly Schedule[],
  timezone: string,
  now: number,
): Interval | undefined {
  const candidates = schedules.flatMap((schedule) => {
    const start = Math.max(now, datesOf(schedule).start);
    return intervalsOf(schedule, timezone, { start, end: start + SEARCH_MS });
  });
  return mergeIntervals(candidates)[0];
}

export interface ScheduleProblem {
  field: keyof Schedule;
  message: string;
}

/** Why a well-formed schedule could never open the door, if that is so. */
export function scheduleProblem(
  schedule: Schedule,
  timezone: string,
  now: number,
): ScheduleProblem | undefined {
  const { start, end } = datesOf(schedule);
  if (end <= start) return { field: 'endsAt', message: 'The end must be after the start.' };
  if (end <= now) return { field: 'endsAt', message: 'The end is already in the past.' };
  if (nextAllowed([schedule], timezone, now)) return undefined;
  return { field: 'windows', message: 'None of the weekly windows falls between the start and the end.' };
}
