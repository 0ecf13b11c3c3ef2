import { z } from 'zod';
import { route } from '../route';
import { hardwareId, sealed } from './fields';

export const REPORTS_PER_REQUEST = 100;

export const syncAnswer = z.object({
  /** Answers the challenge inside the report. */
  update: z.string(),
  /** Null when the lock already holds the newest policy. */
  policy: z.string().nullable(),
});
export type SyncAnswer = z.infer<typeof syncAnswer>;

export const syncRoutes = {
  syncLock: route({
    method: 'POST',
    path: '/sync',
    summary: "Hand over a lock's report, and get what the server has for it. Any user may be the courier.",
    caller: 'user',
    body: z.object({ hardwareId, report: sealed }),
    response: syncAnswer,
  }),
  uploadReports: route({
    method: 'POST',
    path: '/reports',
    summary:
      'Hand over reports kept while offline. Their seal is the credential; any that fail it are skipped.',
    caller: 'anyone',
    body: z.object({ hardwareId, reports: z.array(sealed).max(REPORTS_PER_REQUEST) }),
  }),
};
