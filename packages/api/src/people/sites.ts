import { timezoneSchema, windowsSchema } from '@smart-lock/access';
import { z } from 'zod';
import { line } from '../doors/fields';
import { lockState, lockType } from '../doors/locks';
import { id, timestamp } from '../route';

export const MAX_HOLIDAYS = 200;
export const MAX_SITE_DOORS = 1000;

export const siteRole = z.enum(['owner', 'admin', 'member']);
export type SiteRole = z.infer<typeof siteRole>;

export const siteName = line(80).min(1, 'Give the building a name.');

export const holiday = z.object({ date: z.iso.date('Pick a date.'), name: line(80).default('') });
export type Holiday = z.infer<typeof holiday>;

export const site = z.object({
  id,
  name: z.string(),
  /** People's start and end days, and the chart, are in this zone. Weekly windows are in each door's own. */
  timezone: z.string(),
  /** The caller's. */
  role: siteRole,
  holidays: z.array(holiday),
  /** Whether any door is in lockdown. */
  lockdown: z.boolean(),
  doorCount: z.int(),
  /** Not counting those removed. */
  peopleCount: z.int(),
});
export type Site = z.infer<typeof site>;

export const siteChanges = z
  .object({
    name: siteName,
    timezone: timezoneSchema,
    /** Replaces the list. */
    holidays: z.array(holiday).max(MAX_HOLIDAYS, `A building can list up to ${MAX_HOLIDAYS} holidays.`),
  })
  .partial();
export type SiteChanges = z.infer<typeof siteChanges>;

export const siteDoor = z.object({
  lockId: id,
  name: z.string(),
  type: lockType,
  /** A third-party lock enforces neither opening hours nor lockdown. */
  thirdParty: z.boolean(),
  timezone: z.string(),
  state: lockState,
  stateAt: timestamp.nullable(),
  doorOpen: z.boolean().nullable(),
  batteryPct: z.int().nullable(),
  /** When the door stays released. Empty means never. */
  openingHours: windowsSchema,
  /** In lockdown the door is secured, and opens for owners and admins alone. */
  lockdown: z.boolean(),
  /** True until the lock confirms the latest change to its opening hours or holidays. */
  hoursPending: z.boolean(),
  /** True until the lock confirms that lockdown began, or was lifted. */
  lockdownPending: z.boolean(),
});
export type SiteDoor = z.infer<typeof siteDoor>;

/** `expired` is an invite left unanswered; `ended` is someone past their `endsAt`. */
export type PersonStatus = 'uninvited' | 'pending' | 'active' | 'expired' | 'declined' | 'ended' | 'removed';
