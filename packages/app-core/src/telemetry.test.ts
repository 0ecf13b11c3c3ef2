import { expect, test } from 'vitest';
import { hashId, scrubTelemetry } from './telemetry';

const LOCK_ID = '3f2b8c1e-5a47-4d09-9b6e-0c1d2e3f4a5b';

test.each([
  ['a lock id', `GET /locks/${LOCK_ID}/activity`, `GET /locks/${hashId(LOCK_ID)}/activity`],
  ['a lock id in capitals', LOCK_ID.toUpperCase(), hashId(LOCK_ID)],
  ['a query', 'opened /invite?code=abc&x=1 today', 'opened /invite today'],
  ['a header', 'sent Bearer abc.def', 'sent [removed]'],
  ['a token', 'refused q8Zr-Kd2mP_x7LwN4bVt0aYs', 'refused [removed]'],
  ['a hardware id', 'no answer from 0123456789abcdef0123', 'no answer from [removed]'],
  ['a push token', 'ExponentPushToken[abc]', '[removed]'],
  ['an address', 'for ada@example.com', 'for [removed]'],
  ['a position', 'at 52.3676, -4.9041', 'at [removed], [removed]'],
  [
    'nothing else',
    'requestBackgroundPermissionsAsync failed in 1.2 s',
    'requestBackgroundPermissionsAsync failed in 1.2 s',
  ],
])('text loses %s', (_, text, scrubbed) => {
  expect(scrubTelemetry({ message: text })).toEqual({ message: scrubbed });
});

test('private fields go at any depth, whatever they hold, and so do bare coordinates', () => {
  const extra = {
    lock: { name: 'Front', homeLat: 52, homeLng: 5 },
    pair: [52.3676, 4.9041],
    [LOCK_ID]: { accessToken: 'x' },
  };

  expect(scrubTelemetry({ user: { id: 1 }, extra })).toEqual({
    extra: { lock: { name: 'Front' }, pair: ['[removed]', '[removed]'], [hashId(LOCK_ID)]: {} },
  });
});

test('what Sentry needs to store and read a crash stays as it is', () => {
  const frames = [{ filename: 'app:///index.android.bundle', function: 'operate', lineno: 1, colno: 123456 }];
  const event = {
    event_id: '0123456789abcdef0123456789abcdef',
    timestamp: 1799220000.123,
    stacktrace: { frames },
  };

  expect(scrubTelemetry(event)).toEqual(event);
});

test('an object that refers to itself is cut off', () => {
  const loop: Record<string, unknown> = {};
  loop.again = loop;
  expect(JSON.stringify(scrubTelemetry(loop))).toContain('[removed]');
});
