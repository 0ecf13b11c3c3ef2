import { z } from 'zod';
import { route } from '../route';
import { hardwareId, sealed } from './fields';

export const REPORTS_PER_REQUEST = 100;
const reports = z.array(sealed).max(REPORTS_PER_REQUEST);

export const sealedPolicy = z.object({ version: z.int(), sealed: z.string() });
export type SealedPolicy = z.infer<typeof sealedPolicy>;

export const syncRequest = z.object({
  reports: reports.default([]),
  /** The lock's fresh challenge, which the update answers. */
  challenge: sealed.optional(),
});

export const syncAnswer = z.object({
  /** Null without a challenge. */
  update: z.string().nullable(),
  /** Null when the lock has confirmed the newest policy. */
  policy: sealedPolicy.nullable(),
});
export type SyncAnswer = z.infer<typeof syncAnswer>;

export const syncRoutes = {
  syncLock: route({
    method: 'POST',
    path: '/sync',
    summary:
      "Hand over a lock's reports or challenge, and get what the server has for it. Any user may be the courier.",
    caller: 'user',
    body: syncRequest.extend({ hardwareId }),
    response: syncAnswer,
  }),
  uploadReports: route({
    method: 'POST',
    path: '/reports',
    summary:
      'Hand over reports kept while offline. Their seal is the credential; any that fail it are skipped.',
    caller: 'anyone',
    body: z.object({ hardwareId, reports }),
  }),
};
