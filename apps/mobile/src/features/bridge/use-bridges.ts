import type { Bridge } from '@smart-lock/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { phone } from '../../platform/phone';

/** A bridge tells the server what it has found a little after it is linked. */
const POLL_MS = 4000;

export function useBridges(): UseQueryResult<Bridge[]> {
  return useQuery({
    queryKey: ['bridges'],
    queryFn: async ({ signal }) => (await phone.api.listBridges({ signal })).items,
    refetchInterval: useIsFocused() && POLL_MS,
  });
}
