import type { ServerInfo } from '@smart-lock/api';
import { useQuery } from '@tanstack/react-query';
import { phone } from '../platform/phone';
import { usePhone } from './use-phone';

/** What the chosen server offers. Undefined until it has answered. */
export function useServerInfo(): ServerInfo | undefined {
  const serverUrl = usePhone((state) => state.serverUrl);
  return useQuery({
    queryKey: ['server', serverUrl],
    queryFn: ({ signal }) => phone.api.getServerInfo({ signal }),
    enabled: serverUrl !== '',
    staleTime: 60_000,
    meta: { public: true },
  }).data;
}
