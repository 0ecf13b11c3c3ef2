import { DAY_MS, sleep } from '@smart-lock/protocol';
import { describe, expect, it } from 'vitest';
import { RunningClock, SeededRandom, VirtualClock } from '.';

describe('the virtual clock', () => {
  it('fires timers by time and then by order, with promises settled in between', async () => {
    const clock = new VirtualClock(0);
    const seen: string[] = [];
    clock.after(20, () => seen.push('first at 20'));
    clock.after(20, () => seen.push('second at 20'));
    clock.after(15, () => seen.push('cancelled'))();
    void sleep(clock, 5)
      .then(() => sleep(clock, 5))
      .then(() => seen.push(`chained at ${clock.now()}`));
    await clock.advance(100);
    expect(seen).toEqual(['chained at 10', 'first at 20', 'second at 20']);
    expect(clock.now()).toBe(100);
  });

  it('stands still for real I/O that it holds', async () => {
    const clock = new VirtualClock(0);
    clock.after(1, () => undefined);
    const query = clock.hold(new Promise((resolve) => setTimeout(resolve, 5))).then(() => clock.now());
    await clock.advance(1000);
    expect(await query).toBe(0);
  });

  it('says so when work can never finish', async () => {
    await expect(new VirtualClock().run(new Promise(() => undefined))).rejects.toThrow(/Still waiting/);
  });
});

describe('the running clock', () => {
  it('fires timers at their own times during a jump, and runs on from there', async () => {
    const base = new VirtualClock(0);
    const clock = new RunningClock(base);
    const fired: number[] = [];
    clock.after(30_000, () => clock.after(800, () => fired.push(clock.now())));
    clock.after(DAY_MS + 500, () => fired.push(clock.now()));
    await clock.jumpTo(DAY_MS);
    await clock.jumpTo(0);
    await base.advance(1000);
    expect(fired).toEqual([30_800, DAY_MS + 500]);
    expect(new RunningClock(base, clock.offsetMs).now()).toBe(DAY_MS + 1000);
  });

  it('jumps a year past a timer that repeats every second', async () => {
    const base = new VirtualClock(0);
    const clock = new RunningClock(base);
    let ticks = 0;
    const tick = () => clock.after(1000, () => [ticks++, tick()]);
    tick();
    await clock.jumpTo(365 * DAY_MS);
    const duringJump = ticks;
    await base.advance(2000);
    expect([duringJump, ticks]).toEqual([8, 11]);
  });
});

it('seeded randomness repeats, and its forks are independent', () => {
  const [a, b] = [new SeededRandom(7), new SeededRandom(7)];
  a.fork('other').bytes(100);
  expect(a.bytes(16)).toEqual(b.bytes(16));
  expect(a.fork('x').bytes(16)).not.toEqual(a.fork('y').bytes(16));
  expect(new Set(Array.from({ length: 200 }, () => a.int(1, 6)))).toEqual(new Set([1, 2, 3, 4, 5, 6]));
});
