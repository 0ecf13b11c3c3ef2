import { SeededRandom, VirtualAir, VirtualClock } from '@smart-lock/simulator';
import { radioContract } from '@smart-lock/simulator/testing';
import { describe, expect, it } from 'vitest';
import { RemoteRadio } from './remote-radio';
import { shareRadio } from './share';

describe('a radio used across a socket', () => {
  it.each(radioContract)('$name', async (contractCase) => {
    const clock = new VirtualClock();
    const air = new VirtualAir({ clock, random: new SeededRandom(1) });
    const radio: RemoteRadio = new RemoteRadio(() => shared.calls);
    const shared = shareRadio(air.radio(), radio.events);
    const rig = { radio, peripheral: air.peripheral('lock', 1), clock };
    await expect(contractCase.run({ ...rig, run: (work) => clock.run(work) })).resolves.toBeUndefined();
  });
});
