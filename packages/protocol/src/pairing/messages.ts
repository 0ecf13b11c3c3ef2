import { utf8 } from '@scure/base';
import { z } from 'zod';
import { MINUTE_MS } from '../ports';
import type { RadioService } from '../radio';

export const PAIRING_SERVICE: RadioService = {
  uuid: '7c1e0101-52b4-4f0d-9a63-d3e8a41b6c95',
  writeUuid: '7c1e0102-52b4-4f0d-9a63-d3e8a41b6c95',
  notifyUuid: '7c1e0103-52b4-4f0d-9a63-d3e8a41b6c95',
};
export const PAIRING_VERSION = 1;
/** Time to find the Wi-Fi password, and to mistype it. */
export const PAIRING_WINDOW_MS = 10 * MINUTE_MS;
const MAX_SSID_BYTES = 32;

export function encodeBridgeName(hardwareId: string): string {
  return `SB-${hardwareId}`;
}

/** The hardware id in a bridge's advertised name. */
export function parseBridgeName(name: string): string | undefined {
  return /^SB-([0-9a-f]{20})$/.exec(name)?.[1];
}

/** Spaces count in both fields, so neither is trimmed. An empty password is an open network. */
export const wifiNetwork = z.object({
  ssid: z
    .string()
    .min(1, 'Enter the name of the network.')
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, { error: 'Use one line of ordinary text.', abort: true })
    .refine((ssid) => utf8.decode(ssid).length <= MAX_SSID_BYTES, 'That is too long for a network name.'),
  password: z
    .string()
    .regex(
      /^([^\p{Cc}\p{Cs}]{8,63}|[0-9a-fA-F]{64})?$/u,
      'A Wi-Fi password has 8 to 63 characters. Leave it empty for an open network.',
    ),
});
export type WifiNetwork = z.infer<typeof wifiNetwork>;

export const serverUrl = z
  .url({ protocol: /^https?$/, error: 'Expected an http or https address.' })
  .max(500);

export const pairingRequest = z.object({
  serverUrl,
  code: z.string().max(32),
  /** Left out for a bridge that is online already. */
  wifi: wifiNetwork.optional(),
});
export type PairingRequest = z.infer<typeof pairingRequest>;

export const WIFI_FAILURES = ['wrong-password', 'not-found', 'failed'] as const;

export const pairingReply = z.union([
  z.object({ ok: z.literal(true), bridgeId: z.string() }),
  z.object({
    ok: z.literal(false),
    reason: z.enum([...WIFI_FAILURES, 'server-unreachable', 'code-refused', 'storage-failed', 'busy']),
  }),
]);
export type PairingReply = z.infer<typeof pairingReply>;

/** The bridge's lasting key, whose hash is its hardware id, and a key made for this connection. */
export const pairingGreeting = z.object({ v: z.int(), key: z.string(), fresh: z.string() });
export type PairingGreeting = z.infer<typeof pairingGreeting>;

export const sealedRequest = z.object({ key: z.string(), sealed: z.string() });
export type SealedRequest = z.infer<typeof sealedRequest>;

export const sealedReply = z.object({ sealed: z.string() });
export type SealedReply = z.infer<typeof sealedReply>;
