import { describe, expect, it } from 'vitest';
import { SeededRandom, VirtualAir, VirtualClock } from '.';
import { radioContract } from './testing';

describe.each([
  { mtu: 185, connectionIntervalMs: 30 },
  { mtu: 23, connectionIntervalMs: 0 },
])('the virtual radio at MTU $mtu', (options) => {
  it.each(radioContract)('$name', async (contractCase) => {
    const clock = new VirtualClock();
    const air = new VirtualAir({ clock, random: new SeededRandom(1), ...options });
    const rig = { radio: air.radio(), peripheral: air.peripheral('lock', 1), clock };
    await expect(contractCase.run({ ...rig, run: (work) => clock.run(work) })).resolves.toBeUndefined();
  });
});
