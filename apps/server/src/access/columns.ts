import type { WeeklyWindow } from '@smart-lock/access';
import { boolean, jsonb } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';

export const dateColumns = { startsAt: instant(), endsAt: instant() };

export const ruleColumns = {
  windows: jsonb().$type<WeeklyWindow[]>().notNull(),
  proximityAllowed: boolean().notNull(),
  widgetAllowed: boolean().notNull(),
  remoteAllowed: boolean().notNull(),
};

export const inviteColumns = {
  /** Kept after the invite is answered, so that a used link can be told from a wrong one. */
  inviteCodeHash: bytes(),
  inviteExpiresAt: instant(),
};
