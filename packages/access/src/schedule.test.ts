import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-lock/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allowedIntervals, ALWAYS, type WeeklyWindow } from './schedule';

const hours = (weekdays: number[], from: number, to: number) =>
  weekdays.map((weekday) => ({ weekday, startMin: from * 60, endMin: to * 60 }));
const office = hours([1, 2, 3, 4, 5], 9, 17);

it.each([
  ['America/New_York', office, '2027-03-12', [['2027-03-12T14:00Z', '2027-03-12T22:00Z']]],
  ['America/New_York', office, '2027-03-15', [['2027-03-15T13:00Z', '2027-03-15T21:00Z']]],
  ['Europe/Berlin', hours([5], 22, 6), '2027-03-26', [['2027-03-26T21:00Z', '2027-03-27T05:00Z']]],
  ['Europe/Berlin', hours([0], 2, 3), '2027-03-28', []],
  ['Europe/Berlin', hours([0], 2, 3), '2027-10-31', [['2027-10-31T00:00Z', '2027-10-31T02:00Z']]],
])('gives the known intervals in %s (case %#)', (zone, windows, date, expected) => {
  const range = { start: Date.parse(date) - HOUR_MS, end: Date.parse(date) + 32 * HOUR_MS };
  expect(allowedIntervals([{ ...ALWAYS, windows }], zone, range)).toEqual(
    expected.map(([start, end]) => ({ start: Date.parse(start!), end: Date.parse(end!) })),
  );
});

/** Reads the wall clock from Intl, and shares nothing with the code under test. */
function oracle(timeZone: string, windows: WeeklyWindow[]) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return (at: number) => {
    const [name, hour, minute] = format.format(at).split(/\W+/);
    const day = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].indexOf(name!);
    const now = Number(hour) * 60 + Number(minute);
    return windows.some(({ weekday, startMin, endMin }) =>
      startMin < endMin
        ? day === weekday && now >= startMin && now < endMin
        : (day === weekday && now >= startMin) || (day === (weekday + 1) % 7 && now < endMin),
    );
  };
}

it('agrees with a minute-by-minute oracle across zones and clock changes', () => {
  const window = fc
    .record({ weekday: fc.constantFrom(5, 6, 0, 1), startMin: fc.nat(1439), endMin: fc.nat(1440) })
    .filter(({ startMin, endMin }) => startMin !== endMin);
  const weekend = fc.constantFrom(
    ['America/New_York', '2027-03-13'],
    ['America/New_York', '2027-11-06'],
    ['Europe/Berlin', '2027-03-27'],
    ['Europe/Berlin', '2027-10-30'],
    ['Australia/Lord_Howe', '2027-04-03'],
    ['America/Santiago', '2027-09-04'],
    ['Asia/Kathmandu', '2027-06-05'],
    ['Pacific/Kiritimati', '2027-06-05'],
  );
  fc.assert(
    fc.property(weekend, fc.array(window, { minLength: 1, maxLength: 5 }), ([zone, date], windows) => {
      const range = { start: Date.parse(date), end: Date.parse(date) + 2 * DAY_MS };
      const intervals = allowedIntervals([{ ...ALWAYS, windows }], zone, range);
      const allows = oracle(zone, windows);
      const minutes = Array.from({ length: 2 * 1440 }, (_, minute) => range.start + minute * MINUTE_MS);
      expect(
        minutes.filter((at) => allows(at) !== intervals.some(({ start, end }) => start <= at && at < end)),
      ).toEqual([]);
    }),
    { seed: 2027, numRuns: 80 },
  );
});
