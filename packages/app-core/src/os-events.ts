import { pushPayloadSchema, type PushPayload } from '@smart-lock/api';
import type { Core } from './core';
import type { Foreground } from './foreground';
import type { Roster } from './locks/roster';
import type { Permissions } from './permissions';
import type { OsEvents } from './ports';
import type { Refresher } from './refresh';
import { promptData } from './sense/prompts';
import type { Sense } from './sense/sense';
import type { Widget } from './widget/widget';

interface OsParts {
  core: Core;
  roster: Roster;
  permissions: Permissions;
  refresher: Refresher;
  foreground: Foreground;
  sense: Sense;
  widget: Widget;
  /** Settles once the session and permissions have been read. The OS may call before that. */
  launched: Promise<void>;
}

function pathOf(push: PushPayload): string {
  if (push.type === 'invite_received') return `/invite/${push.membershipId}`;
  return push.lockId ? `/locks/${push.lockId}` : '/';
}

export function createOsEvents(parts: OsParts): OsEvents {
  const { core, roster, permissions, refresher, foreground, sense, widget, launched } = parts;

  function guarded<Args extends unknown[]>(
    handle: (...args: Args) => Promise<unknown>,
  ): (...args: Args) => Promise<void> {
    return async (...args) => {
      await core.quietly(launched.then(() => handle(...args)));
    };
  }

  /** A push is only a hint that something has changed: what is shown comes from the server. */
  async function fetchSubjectOf(push: PushPayload): Promise<void> {
    if (!core.state.user) return;
    if (push.type === 'invite_received') await refresher.reloadInvites();
    else if (push.lockId && push.type !== 'notice') await roster.reload(push.lockId);
    else await refresher.refresh();
    await widget.publish();
  }

  async function catchUp(): Promise<boolean> {
    await permissions.reread();
    const [reached] = await Promise.all([refresher.refresh(), core.quietly(sense.reassert())]);
    await widget.publish();
    return reached;
  }

  return {
    foreground: guarded(() => {
      foreground.set(true);
      return catchUp();
    }),
    background: guarded(() => {
      foreground.set(false);
      return widget.publish();
    }),
    geofence: guarded(async (event) => {
      await permissions.reread();
      await sense.crossed(event);
      await widget.publish();
    }),
    notificationTapped: guarded(async ({ action, data }) => {
      const prompt = promptData.safeParse(data).data;
      const push = pushPayloadSchema.safeParse(data).data;
      if (prompt && core.findLock(prompt.lockId)) {
        core.set({ destination: { path: `/locks/${prompt.lockId}` } });
        if (action === 'unlock') await sense.prompts.unlockTapped(prompt);
      } else if (push) {
        core.set({ destination: { path: pathOf(push) } });
        await fetchSubjectOf(push);
      }
    }),
    pushReceived: guarded(async (payload) => {
      const push = pushPayloadSchema.safeParse(payload).data;
      if (push) await fetchSubjectOf(push);
    }),
    widgetTapped: guarded((tap) => widget.tapped(tap)),
    backgroundRefresh: async () => (await core.quietly(launched.then(catchUp))) ?? false,
  };
}
