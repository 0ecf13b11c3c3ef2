import {
  ACTIVITY_PAGE_SIZE,
  activityEvent,
  UnreachableError,
  type ActivityEvent,
  type Lock,
  type Page,
} from '@smart-lock/api';
import { z } from 'zod';
import type { Slot } from '../cache';
import { isStatus, type Core } from '../core';
import type { Roster } from '../locks/roster';
import { messageOf } from '../messages';
import type { ActivityActions } from '../phone';
import type { ActivityFilter, Feed, PhoneState } from '../state';

/** How much of each lock's feed can be read offline. */
const CACHED_EVENTS = 4 * ACTIVITY_PAGE_SIZE;
/** A background task has half a minute, so with a whole building only the doors used last are fetched. */
const CAUGHT_UP_LOCKS = 12;

const NOT_LOADED: Feed = {
  filter: {},
  events: [],
  nextCursor: null,
  loading: 'first',
  offline: false,
  problem: null,
};

export function feedView(state: PhoneState, lockId: string): Feed {
  const feed = state.feeds[lockId] ?? NOT_LOADED;
  return state.online || feed.offline ? feed : { ...feed, offline: true };
}

function matches(event: ActivityEvent, { actorUserId, method }: ActivityFilter): boolean {
  return (!actorUserId || event.actorUserId === actorUserId) && (!method || event.method === method);
}

function newestFirst(a: ActivityEvent, b: ActivityEvent): number {
  return Date.parse(b.occurredAt) - Date.parse(a.occurredAt) || b.feedNumber - a.feedNumber;
}

function merge(known: ActivityEvent[], fresh: ActivityEvent[]): ActivityEvent[] {
  const freshIds = new Set(fresh.map(({ id }) => id));
  return [...known.filter(({ id }) => !freshIds.has(id)), ...fresh].sort(newestFirst);
}

/** Events that a lock reports late belong in the past. Beyond the last loaded page, paging will bring them. */
function withinLoaded(feed: Feed, events: ActivityEvent[]): ActivityEvent[] {
  const oldest = feed.nextCursor ? feed.events[feed.events.length - 1] : undefined;
  return events.filter(
    (event) => matches(event, feed.filter) && (!oldest || newestFirst(event, oldest) <= 0),
  );
}

export class Feeds implements ActivityActions {
  /** Each lock's load in progress, with the live events that have come since it began. */
  private readonly loads = new Map<string, ActivityEvent[]>();

  constructor(
    private readonly core: Core,
    private readonly roster: Roster,
  ) {
    roster.lost.add((lockId) => this.cached(lockId).remove());
  }

  readonly load = async (lockId: string, filter: ActivityFilter = {}): Promise<void> => {
    const shown = this.core.state.feeds[lockId];
    const sameFilter =
      shown?.filter.actorUserId === filter.actorUserId && shown?.filter.method === filter.method;
    const cached = this.cached(lockId).get();
    const start =
      shown && sameFilter
        ? shown
        : { ...NOT_LOADED, events: cached.filter((event) => matches(event, filter)) };
    const meanwhile: ActivityEvent[] = [];
    this.loads.set(lockId, meanwhile);
    this.put(lockId, { ...start, filter, loading: 'first', problem: null });

    await this.fetchInto(lockId, filter, (feed, { items, nextCursor }) => {
      const page = { ...feed, events: items, nextCursor };
      return { ...page, events: merge(items, withinLoaded(page, meanwhile)) };
    });
  };

  readonly loadMore = async (lockId: string): Promise<void> => {
    const shown = this.core.state.feeds[lockId];
    if (!shown?.nextCursor || shown.loading) return;
    this.put(lockId, { ...shown, loading: 'more', problem: null });
    await this.fetchInto(
      lockId,
      { ...shown.filter, cursor: shown.nextCursor },
      (feed, { items, nextCursor }) => {
        const known = new Set(feed.events.slice(-CACHED_EVENTS).map(({ id }) => id));
        return { ...feed, events: [...feed.events, ...items.filter(({ id }) => !known.has(id))], nextCursor };
      },
    );
  };

  /** Takes new events from the live connection. */
  receive(events: ActivityEvent[], overflowedLockIds: string[]): void {
    for (const lockId of new Set(events.map((event) => event.lockId))) {
      const fresh = events.filter((event) => event.lockId === lockId);
      const cached = this.cached(lockId);
      if (this.core.findLock(lockId)) cached.set(merge(cached.get(), fresh).slice(0, CACHED_EVENTS));
      const feed = this.core.state.feeds[lockId];
      if (feed?.loading === 'first') this.loads.get(lockId)?.push(...fresh);
      if (feed) this.put(lockId, { ...feed, events: merge(feed.events, withinLoaded(feed, fresh)) });
    }
    for (const lockId of overflowedLockIds) this.core.detach(this.renew(lockId));
  }

  /** Brings up to date every feed that is behind its lock, so that it can be read offline. */
  async catchUp(): Promise<void> {
    const lastAt = ({ lastEvent }: Lock): number => (lastEvent ? Date.parse(lastEvent.occurredAt) : 0);
    const locks = [...this.core.state.locks].sort((a, b) => lastAt(b) - lastAt(a)).slice(0, CAUGHT_UP_LOCKS);
    for (const { id, lastEvent } of locks) {
      const behind =
        lastEvent &&
        !this.cached(id)
          .get()
          .some((event) => event.id === lastEvent.id);
      if (behind || this.core.state.feeds[id]?.offline) await this.renew(id);
    }
  }

  private async renew(lockId: string): Promise<void> {
    const shown = this.core.state.feeds[lockId];
    if (shown) await this.load(lockId, shown.filter);
    if (shown && isUnfiltered(shown.filter)) return;
    const { items } = await this.core.api.listActivity({ params: { id: lockId } });
    if (this.core.findLock(lockId)) this.cached(lockId).set(items);
  }

  private async fetchInto(
    lockId: string,
    query: ActivityFilter & { cursor?: string },
    apply: (feed: Feed, page: Page<ActivityEvent>) => Feed,
  ): Promise<void> {
    const load = this.loads.get(lockId);
    // A newer load, or the loss of the lock, makes this answer stale.
    const current = (): Feed | undefined =>
      this.loads.get(lockId) === load ? this.core.state.feeds[lockId] : undefined;
    try {
      const page = await this.core.api.listActivity({ params: { id: lockId }, query });
      const feed = current();
      if (!feed) return;
      const next = { ...apply(feed, page), loading: null, offline: false };
      this.put(lockId, next);
      const worthCaching = !query.cursor || feed.events.length < CACHED_EVENTS;
      if (worthCaching && isUnfiltered(feed.filter) && this.core.findLock(lockId)) {
        this.cached(lockId).set(next.events.slice(0, CACHED_EVENTS));
      }
    } catch (error) {
      const feed = current();
      const offline = error instanceof UnreachableError;
      if (feed)
        this.put(lockId, { ...feed, loading: null, offline, problem: offline ? null : messageOf(error) });
      if (isStatus(error, 404)) this.roster.drop([lockId]);
    }
  }

  private put(lockId: string, feed: Feed): void {
    this.core.set({ feeds: { ...this.core.state.feeds, [lockId]: feed } });
  }

  private cached(lockId: string): Slot<ActivityEvent[]> {
    return this.core.cache.slot(`activity.${lockId}`, z.array(activityEvent), []);
  }
}

function isUnfiltered({ actorUserId, method }: ActivityFilter): boolean {
  return !actorUserId && !method;
}
