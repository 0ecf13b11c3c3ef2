import { expect, test } from 'vitest';
import { serverUrlOf } from './server-address';

test.each([
  ['locks.example.com', 'https://locks.example.com'],
  ['  HTTPS://Locks.Example.com/  ', 'https://locks.example.com'],
  ['https://example.com/doors/app/invite/1?code=x', 'https://example.com/doors'],
  ['http://example.com:8080/house/', 'http://example.com:8080'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['pi.local:3000/app', 'http://pi.local:3000'],
  ['10.0.0.1.example.com', 'https://10.0.0.1.example.com'],
])('%j means %s', (typed, url) => {
  expect(serverUrlOf(typed)).toBe(url);
});

test.each([
  '',
  'two words',
  'ftp://example.com',
  'https://',
  'https://ada@example.com',
  'javascript:alert(1)',
])('%j is refused with an example', (typed) => {
  expect(() => serverUrlOf(typed)).toThrow('Enter an address like locks.example.com.');
});
