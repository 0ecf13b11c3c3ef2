import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMasterKey } from './master-key';

it('opens a secret only with the same key and context, and unaltered', () => {
  const key = createMasterKey(randomBytes(32), randomBytes);
  const sealed = key.encrypt(Buffer.from('lock key'), 'lock-key:1');
  expect(key.decrypt(sealed, 'lock-key:1').toString()).toBe('lock key');
  expect(() => key.decrypt(sealed, 'lock-key:2')).toThrow('authenticate');
  expect(() => createMasterKey(randomBytes(32), randomBytes).decrypt(sealed, 'lock-key:1')).toThrow(
    'authenticate',
  );
  for (const position of sealed.keys()) {
    const altered = sealed.map((byte, index) => (index === position ? byte ^ 1 : byte));
    expect(() => key.decrypt(altered, 'lock-key:1')).toThrow(/authenticate|format/);
  }
});
