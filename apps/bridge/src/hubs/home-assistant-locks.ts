import { SECOND_MS } from '@smart-lock/protocol';
import { z } from 'zod';
import type { HubEvents, HubState, Operation } from './hub';

/** Integrations set `changed_by` in the same update as the state, or in the one straight after. */
const CAUSE_FOLLOWS_WITHIN_MS = 2 * SECOND_MS;

export const entity = z.object({
  entity_id: z.string(),
  state: z.string(),
  last_changed: z.string(),
  last_updated: z.string(),
  context: z.object({ user_id: z.string().nullish() }).optional(),
  attributes: z.object({
    friendly_name: z.string().optional().catch(undefined),
    device_class: z.string().optional().catch(undefined),
    assumed_state: z.boolean().optional().catch(undefined),
    changed_by: z.string().optional().catch(undefined),
    battery_level: z.number().optional().catch(undefined),
  }),
});
type Entity = z.infer<typeof entity>;

const stateChange = z.object({ data: z.object({ entity_id: z.string(), new_state: entity.nullable() }) });

/** `locking`, `unlocking` and `opening` are left out: they say what was asked, not what happened. */
const STATES = new Map<string, HubState>([
  ['locked', 'locked'],
  ['unlocked', 'unlocked'],
  ['open', 'unlocked'],
  ['jammed', 'jammed'],
  ['unavailable', 'unavailable'],
  ['unknown', 'unavailable'],
]);

/** `changed_by` is free text, which differs by integration. */
const CAUSES: [RegExp, Operation['method']][] = [
  [/keypad|\bpin\b|fingerprint|rfid/i, 'keypad'],
  [/\bkey\b/i, 'key'],
  [/remote|\brf\b/i, 'remote'],
];

function operationOf(before: Entity, after: Entity): Operation | undefined {
  const [from, to] = [STATES.get(before.state), STATES.get(after.state)];
  if (from === 'unavailable') return undefined;
  if (to === 'jammed') return from === to ? undefined : { action: 'jam', method: 'manual' };
  if (to !== 'locked' && to !== 'unlocked') return undefined;
  const action = to === 'locked' ? 'lock' : 'unlock';
  if (from !== to && after.context?.user_id) return { action, method: 'remote' };
  // The attribute keeps its value until the next change, so an unchanged one says nothing about this one.
  const { changed_by: cause = '' } = after.attributes;
  const stateAgeMs = Date.parse(after.last_updated) - Date.parse(after.last_changed);
  if (cause === before.attributes.changed_by || stateAgeMs > CAUSE_FOLLOWS_WITHIN_MS) return undefined;
  const method = CAUSES.find(([pattern]) => pattern.test(cause))?.[1];
  return method && { action, method };
}

export interface HomeAssistantLocks {
  load(entities: Entity[], deviceOf: Map<string, string>): void;
  receive(event: unknown): void;
  retell(id: string): void;
}

/** The lock entities of one Home Assistant, with the battery sensors of their devices. */
export function homeAssistantLocks(events: HubEvents): HomeAssistantLocks {
  const locks = new Map<string, Entity>();
  let devices = new Map<string, string>();

  const isLock = (id: string): boolean => id.startsWith('lock.');
  const nameOf = (lock: Entity): string => lock.attributes.friendly_name ?? lock.entity_id;

  function list(): void {
    const all = [...locks.values()];
    const guessed = all.filter((lock) => lock.attributes.assumed_state).map(nameOf);
    events.locks(all.map((lock) => ({ id: lock.entity_id, name: nameOf(lock) })));
    events.problem(
      guessed.length > 0
        ? `Home Assistant only assumes the state of ${guessed.join(', ')}, so it cannot be used.`
        : undefined,
    );
  }

  function tell({ entity_id: id, state, attributes }: Entity): void {
    if (isLock(id)) {
      const known = attributes.assumed_state ? 'unavailable' : STATES.get(state);
      if (known) events.state(id, known);
      if (attributes.battery_level !== undefined) events.battery(id, attributes.battery_level);
    } else if (attributes.device_class === 'battery' && /^\d+(\.\d+)?$/.test(state) && devices.has(id)) {
      for (const lockId of locks.keys()) {
        if (devices.get(lockId) === devices.get(id)) events.battery(lockId, Number(state));
      }
    }
  }

  return {
    load(entities, deviceOf) {
      devices = deviceOf;
      for (const each of entities) if (isLock(each.entity_id)) locks.set(each.entity_id, each);
      list();
      entities.forEach(tell);
    },
    receive(event) {
      const change = stateChange.safeParse(event).data?.data;
      if (!change) return events.malformed('state_changed');
      const { entity_id: id, new_state: after } = change;
      if (isLock(id)) {
        const before = locks.get(id);
        if (after) locks.set(id, after);
        else locks.delete(id);
        list();
        const operation = before && after && !after.attributes.assumed_state && operationOf(before, after);
        if (operation) events.operation(id, operation);
      }
      if (after) tell(after);
    },
    retell(id) {
      const lock = locks.get(id);
      if (lock) tell(lock);
    },
  };
}
