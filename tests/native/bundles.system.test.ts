import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APP, expo } from './expo';

const folder = mkdtempSync(join(tmpdir(), 'bundles-'));

beforeAll(async () => {
  // Hermes ships its compiler for x64 alone on Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await expo(APP, 'export', '--platform', 'all', '--source-maps', '--output-dir', folder, ...bytecode);
}, 900_000);
afterAll(() => rmSync(folder, { recursive: true }));

function sourcesOf(platform: string): string[] {
  const bundles = join(folder, '_expo/static/js', platform);
  return readdirSync(bundles)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(bundles, file), 'utf8')).sources);
}

describe.each([
  ['ios', 'radio/ble-radio.ts', 'widget/widget.tsx'],
  ['android', 'radio/ble-radio.ts', 'widget/widget.android.tsx'],
  ['web', 'radio/web-radio.ts', 'platform/ports.web.ts'],
])('the %s release bundle', (platform, ...adapters) => {
  it("holds the app's core and this platform's adapters", () => {
    for (const file of ['packages/app-core/src/index.ts', ...adapters]) {
      expect(sourcesOf(platform)).toContainEqual(expect.stringContaining(file));
    }
  });

  it('holds no simulator, firmware, demo or test helper', () => {
    const unshipped = /packages\/(simulator|firmware)\/|apps\/(demo|server)\/|packages\/.*\/testing\//;
    expect(sourcesOf(platform).filter((source) => unshipped.test(source))).toEqual([]);
  });
});
