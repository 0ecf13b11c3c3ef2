import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { expect, it } from 'vitest';

it('firmware, client and simulator bundle for a browser, and unlock a door with only its globals', async () => {
  const contents = `
    import { LockRig } from '@smart-lock/simulator/testing';
    LockRig.start().then((rig) => rig.tap('unlock')).then(({ status }) => status).then(report, report);`;
  const stdin = { contents, resolveDir: import.meta.dirname };
  const { outputFiles } = await build({ stdin, bundle: true, platform: 'browser', write: false });
  const status = await new Promise((report) => {
    runInNewContext(outputFiles[0]!.text, { report, setTimeout, AbortController, TextEncoder, TextDecoder });
  });
  expect(status).toBe('done');
});
