import { queryOnce, startPostgres, type TestPostgres } from '@smart-lock/server/testing';
import { afterAll, expect, test } from 'vitest';
import { startStage } from '../harness';
import { button, events, expectNoText, expectText, sharedStage } from './app';

const EVENTS = 10_000;
const MOST_ROWS = 60;

// On a Postgres server, so that states which take long to reach can be written straight into its tables.
let postgres: TestPostgres;
afterAll(() => postgres.stop());
const stage = sharedStage(async () => {
  postgres = await startPostgres();
  return startStage({ env: { DATABASE_URL: postgres.url } });
});

test('10,000 events scroll to the end in pages of 50, with a bounded number of rows mounted', async () => {
  const owner = await stage.signUp();
  const { lockId } = await stage.addDoor({ owner });
  await queryOnce(
    postgres.url,
    `insert into activity_events (id, lock_id, feed_number, occurred_at, method, action)
     select gen_random_uuid(), '${lockId}', 100 + n, now() - (${EVENTS} + 1 - n) * interval '2 hours',
            case when n = 1 then 'keypad' else 'key' end, (array['lock', 'unlock'])[n % 2 + 1]
     from generate_series(1, ${EVENTS}) n;
     update locks set feed_number = ${EVENTS + 100}`,
  );
  const { page, goto } = await stage.openPhone({ as: owner, settings: { place: 'away' } });
  const cursors = new Set<string | null>();
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === `/locks/${lockId}/activity`) cursors.add(url.searchParams.get('cursor'));
  });
  await goto(`/locks/${lockId}/activity`);
  await events(page).first().waitFor();

  const mostMounted = await page.getByTestId('events').evaluate(async (list) => {
    let most = 0;
    while (!list.textContent.includes('at the keypad')) {
      list.scrollTop = list.scrollHeight;
      await new Promise(requestAnimationFrame);
      most = Math.max(most, document.querySelectorAll('[data-testid=event]').length);
    }
    return most;
  });

  await expectText(page, 'Unlocked at the keypad');
  expect(cursors.size).toBe(EVENTS / 50);
  expect(mostMounted).toBeGreaterThan(10);
  expect(mostMounted).toBeLessThanOrEqual(MOST_ROWS);
});

test('after a restore from backup, an owner is asked to review access until they say that they have', async () => {
  const owner = await stage.signUp();
  await queryOnce(
    postgres.url,
    `update users set review_access_since = '2027-01-02T03:04:00Z' where id = '${owner.user.id}'`,
  );
  const { page } = await stage.openPhone({ as: owner });
  await expectText(page, 'This server was restored from a backup of 2 Jan 2027 at 03:04.');

  await button(page, "I've reviewed them").click();

  await expectNoText(page, 'restored from a backup');
  expect((await owner.api.getProfile()).reviewAccessSince).toBeFalsy();
});
