import { z } from 'zod';
import { id, idParams, page, route, timestamp } from '../route';
import { pageQuery } from './fields';

export const auditKind = z.enum([
  'refused',
  'invited',
  'accepted',
  'declined',
  'invite_expired',
  'added',
  'changed',
  'revoked',
  'left',
  'transferred',
  'imported',
  'group',
  'door',
  'opening_hours',
  'lockdown',
  'site',
  'api_key',
  'webhook',
]);
export type AuditKind = z.infer<typeof auditKind>;

export const auditEntry = z.object({
  id: z.string(),
  occurredAt: timestamp,
  kind: auditKind,
  /** Null for what the server did by itself, and for a refusal of an unknown key. */
  actorUserId: id.nullable(),
  /** As it was at the time, with the API key if one was used. */
  actorName: z.string().nullable(),
  /** The address of the person concerned. */
  subject: z.string().nullable(),
  lockId: id.nullable(),
  lockName: z.string().nullable(),
  /** What happened, in plain words. */
  summary: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const recordRoutes = {
  listLockAudit: route({
    method: 'GET',
    path: '/locks/:id/audit',
    summary: "The lock's refusals and changes to access, newest first",
    caller: 'user',
    params: idParams,
    query: z.object(pageQuery),
    response: page(auditEntry),
  }),
};
