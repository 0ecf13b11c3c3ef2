import type { Group, Page, Site, SiteDoor } from '@smart-lock/api';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { phone } from '../../platform/phone';

/** How often to ask again while a door has yet to confirm something. */
export const CONFIRMATION_POLL_MS = 2000;
const QUIET_POLL_MS = 15_000;

export function useSites(): UseQueryResult<Site[]> {
  return useQuery({ queryKey: ['sites'], queryFn: async () => (await phone.api.listSites()).items });
}

export function useSiteDoors(id: string): UseQueryResult<SiteDoor[]> {
  return useQuery({
    queryKey: ['sites', id, 'doors'],
    queryFn: async () => (await phone.api.listSiteDoors({ params: { id } })).items,
    refetchInterval: ({ state }) =>
      state.data?.some((door) => door.hoursPending || door.lockdownPending) ? CONFIRMATION_POLL_MS : QUIET_POLL_MS,
  });
}

export function useGroups(id: string): UseQueryResult<Group[]> {
  return useQuery({
    queryKey: ['sites', id, 'groups'],
    queryFn: async () => (await phone.api.listGroups({ params: { id } })).items,
  });
}

export interface Paged<Item> {
  query: UseQueryResult<Page<Item>>;
  number: number;
  previous?: () => void;
  next?: () => void;
}

/** One page at a time, so that a long list costs no more than a short one. A new key starts at the first page. */
export function usePaged<Item>(
  key: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  isUnsettled: (item: Item) => boolean = () => false,
): Paged<Item> {
  const list = JSON.stringify(key);
  const [trail, setTrail] = useState({ list, cursors: [] as string[] });
  const cursors = trail.list === list ? trail.cursors : [];
  const cursor = cursors.at(-1);
  const query = useQuery({
    queryKey: [...key, cursor],
    queryFn: () => fetchPage(cursor),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (state.data?.items.some(isUnsettled) ? CONFIRMATION_POLL_MS : QUIET_POLL_MS),
  });
  const nextCursor = query.isPlaceholderData ? null : query.data?.nextCursor;
  return {
    query,
    number: cursors.length + 1,
    previous: cursor ? () => setTrail({ list, cursors: cursors.slice(0, -1) }) : undefined,
    next: nextCursor ? () => setTrail({ list, cursors: [...cursors, nextCursor] }) : undefined,
  };
}
