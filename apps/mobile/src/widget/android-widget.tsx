import { describeAge, type WidgetButton, type WidgetSlot, type WidgetSnapshot } from '@smart-lock/app-core';
import { HOUR_MS } from '@smart-lock/protocol';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import identifiers from '../../identifiers.json';
import { palettes, RADIUS, space, TARGET, type Colors, type Scheme } from '../ui/theme';

export const OPERATE_CLICK = 'OPERATE';

// The library calls these components as plain functions, so they can use no hooks.
type Paint = Record<keyof Colors, HexColor>;

const STATE_TONES = { locked: 'accent', unlocked: 'open', jammed: 'danger', unknown: 'inkSoft' } as const;

function opening(path: string): { clickAction: string; clickActionData: { uri: string } } {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: `${identifiers.scheme}://${path}` } };
}

/** Android redraws every half hour at best, and "just now" would stand for that long, so a recent age is a time. */
function ageOf(stateAt: number, now: number): string {
  if (now - stateAt > 12 * HOUR_MS) return describeAge(stateAt, now);
  return `as of ${new Date(stateAt).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
}

function LockButton({
  slot,
  button,
  paint,
}: {
  slot: WidgetSlot;
  button: WidgetButton;
  paint: Paint;
}): ReactElement {
  const { action, label, opensPath } = button;
  const operating = { clickAction: OPERATE_CLICK, clickActionData: { lockId: slot.lockId, action } };
  const color = slot.busy ? paint.inkSoft : paint.accent;
  return (
    <FlexWidget
      {...(opensPath ? opening(opensPath) : operating)}
      accessibilityLabel={`${label} ${slot.name}`}
      style={{
        height: TARGET,
        marginLeft: space.xs,
        paddingHorizontal: space.sm,
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: color,
        borderRadius: RADIUS,
      }}
    >
      <TextWidget text={label} style={{ fontSize: 13, fontWeight: '500', color }} />
    </FlexWidget>
  );
}

function LockCell({ slot, paint, now }: { slot: WidgetSlot; paint: Paint; now: number }): ReactElement {
  const note = slot.problem ?? (slot.stateAt === null ? '' : ageOf(slot.stateAt, now));
  return (
    <FlexWidget style={{ flex: 1, width: 0, flexDirection: 'row', alignItems: 'center', padding: space.xs }}>
      <FlexWidget {...opening(slot.path)} style={{ flex: 1, width: 0 }}>
        <TextWidget
          text={slot.name}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 14, fontWeight: '600', color: paint.ink }}
        />
        <TextWidget text={slot.stateText} style={{ fontSize: 13, color: paint[STATE_TONES[slot.state]] }} />
        <TextWidget
          text={note}
          maxLines={2}
          truncate="END"
          style={{ fontSize: 11, color: slot.problem ? paint.danger : paint.inkSoft }}
        />
      </FlexWidget>
      {slot.buttons.map((button) => (
        <LockButton key={button.action} slot={slot} button={button} paint={paint} />
      ))}
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  snapshot: WidgetSnapshot;
  scheme: Scheme;
  now: number;
}

export function AndroidWidget({
  snapshot: { slots, emptyText },
  scheme,
  now,
}: AndroidWidgetProps): ReactElement {
  const paint = palettes[scheme] as Paint;
  const rows = slots.length > 2 ? [slots.slice(0, 2), slots.slice(2)] : slots.map((slot) => [slot]);
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-evenly',
        padding: space.sm,
        borderRadius: space.lg,
        backgroundColor: paint.ground,
      }}
    >
      {slots.length === 0 ? (
        <TextWidget clickAction="OPEN_APP" text={emptyText} style={{ fontSize: 14, color: paint.inkSoft }} />
      ) : (
        rows.map((row) => (
          <FlexWidget key={row[0]?.lockId} style={{ width: 'match_parent', flexDirection: 'row' }}>
            {row.map((slot) => (
              <LockCell key={slot.lockId} slot={slot} paint={paint} now={now} />
            ))}
          </FlexWidget>
        ))
      )}
    </FlexWidget>
  );
}
