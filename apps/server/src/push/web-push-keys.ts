import { createECDH } from 'node:crypto';
import type { MasterKey } from '../platform/master-key';

/** The server's VAPID identity. It follows from the master key, so every process and every restore has the same. */
export function webPushKeys(masterKey: MasterKey): { publicKey: string; privateKey: string } {
  const secret = masterKey.derive('web push');
  // Clearing the top bit keeps the number below the curve's order.
  secret.writeUInt8(secret.readUInt8() & 0x7f);
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(secret);
  return { publicKey: pair.getPublicKey('base64url'), privateKey: secret.toString('base64url') };
}
