import type { PushRegistration } from '@smart-lock/api';
import { generateRequestDetails } from 'web-push';
import { errorCode, type Services } from '../platform';
import { PrivateAddressError } from '../platform/outbound';
import { PUSH_LIFE_S, type PushMessage, type PushOutcome, type PushSender } from '../platform/senders';
import { webPushKeys } from './web-push-keys';

type Subscription = Extract<PushRegistration, { platform: 'web' }>;
const AT_ONCE = 20;

/** Reaches browsers. Users supply the endpoints, so the requests go through the outbound guard. */
export function createWebPushSender(
  services: Pick<Services, 'masterKey' | 'outbound' | 'log' | 'publicUrl'>,
): PushSender {
  const keys = webPushKeys(services.masterKey);

  async function post(
    { title, body, payload }: PushMessage,
    device: Subscription,
  ): Promise<'done' | 'dead' | 'retry'> {
    // The subject tells a push service whom to contact, and must be https or mailto.
    const subject = services.publicUrl().replace(/^http:/, 'https:');
    try {
      const request = generateRequestDetails(
        { endpoint: device.token, keys: device.keys },
        JSON.stringify({ title, body, data: payload }),
        { vapidDetails: { subject, ...keys }, TTL: PUSH_LIFE_S, urgency: 'high' },
      );
      const headers = Object.fromEntries(
        Object.entries<unknown>(request.headers).map(([name, value]) => [name, String(value)]),
      );
      const { status } = await services.outbound.post(device.token, { headers, body: request.body });
      if (status === 404 || status === 410) return 'dead';
      if (status >= 300) services.log.warn({ status }, 'A Web Push service refused a push');
      return status === 429 || status >= 500 ? 'retry' : 'done';
    } catch (error) {
      const code = errorCode(error);
      if (error instanceof PrivateAddressError || code === 'ERR_CRYPTO_ECDH_INVALID_PUBLIC_KEY')
        return 'dead';
      services.log.warn({ code }, 'A Web Push service could not be reached');
      return 'retry';
    }
  }

  return {
    async send(messages) {
      const outcome: Omit<PushOutcome, 'receipts'> = { dead: [], retry: [] };
      const waiting = messages.flatMap((message) =>
        message.devices.flatMap((device) => (device.platform === 'web' ? { message, device } : [])),
      );
      const work = async (): Promise<void> => {
        for (let next = waiting.shift(); next; next = waiting.shift()) {
          const fate = await post(next.message, next.device);
          if (fate === 'dead') outcome.dead.push(next.device.token);
          if (fate === 'retry') outcome.retry.push({ ...next.message, devices: [next.device] });
        }
      };
      await Promise.all(Array.from({ length: AT_ONCE }, work));
      return outcome;
    },
  };
}
