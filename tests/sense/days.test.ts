import { expect, test } from 'vitest';
import { liveDays, type Arrival, type Tally } from './days';

const share = (arrivals: Arrival[], counts: (arrival: Arrival) => boolean): number =>
  arrivals.filter(counts).length / arrivals.length;

test('over 10,000 days Sense never opens without a real absence, and rarely leaves anyone to their key', async () => {
  const tally: Tally = { arrivals: [], wrongUnlocks: [] };
  const seed = process.env.SENSE_SEED ?? 'household';
  await Promise.all(Array.from({ length: 200 }, (_, index) => liveDays(`${seed} ${index}`, 50, tally)));

  const served = share(tally.arrivals, ({ unlocked, prompted }) => unlocked || prompted);
  const withGoodGps = tally.arrivals.filter(({ goodGps }) => goodGps);
  const unprompted = share(withGoodGps, ({ unlocked, prompted }) => unlocked && !prompted);
  console.log(
    `Unlocked or prompted: ${(served * 100).toFixed(2)}%. Unprompted with good GPS: ${(unprompted * 100).toFixed(2)}%.`,
  );

  expect(tally.arrivals).toHaveLength(10_000);
  expect(tally.wrongUnlocks).toEqual([]);
  expect(served).toBeGreaterThanOrEqual(0.99);
  expect(unprompted).toBeGreaterThanOrEqual(0.95);
});
