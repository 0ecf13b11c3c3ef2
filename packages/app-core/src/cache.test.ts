import { expect, test } from 'vitest';
import { z } from 'zod';
import { Cache } from './cache';
import { memoryStorage } from './testing';

function open(entries: Record<string, string>) {
  const stored = new Map(Object.entries(entries));
  const cache = new Cache(memoryStorage(stored), (error) => expect.unreachable(String(error)));
  return { stored, cache, slot: (name: string) => cache.slot(name, z.number(), 0) };
}

test('damage to one value costs no other', () => {
  const { slot } = open({ 'smart-lock.v1.a': '{"cut', 'smart-lock.v1.b': '"text"', 'smart-lock.v1.c': '3' });
  expect(['a', 'b', 'c'].map((name) => slot(name).get())).toEqual([0, 0, 3]);
});

test("a newer release's value is neither read nor overwritten", () => {
  const { stored, slot } = open({ 'smart-lock.v2.a': '7' });
  expect(slot('a').get()).toBe(0);
  slot('a').set(1);
  expect(stored.get('smart-lock.v2.a')).toBe('7');
});

test("clearing erases every release's values, and nobody else's", () => {
  const { stored, cache } = open({
    'smart-lock.v1.a': '1',
    'smart-lock.v1.kept': '2',
    'smart-lock.v2.a': '3',
    other: '4',
  });
  cache.clear(['kept']);
  expect([...stored.keys()]).toEqual(['smart-lock.v1.kept', 'other']);
});
