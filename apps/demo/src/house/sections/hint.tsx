import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { HouseView } from '../../view';
import { IconButton } from '../controls';

interface Step {
  title: string;
  detail: string;
  done(world: HouseView): boolean;
}

const STEPS: Step[] = [
  {
    title: 'Create an account on the phone.',
    detail: 'Any address will do: mail never leaves this house.',
    done: ({ phones, doors }) => phones.some((phone) => phone.signedIn) || doors.some((door) => door.claimed),
  },
  {
    title: 'Tap Add lock, and claim a door.',
    detail: 'The phone finds each door below by the code printed beside its name.',
    done: ({ doors }) => doors.some((door) => door.claimed),
  },
  {
    title: 'Tap Unlock, and watch the bolt.',
    detail: 'Then switch off the internet, and see that it still works.',
    done: ({ doors }) => doors.some((door) => door.motorRuns > 0),
  },
  {
    title: 'Turn the key by hand.',
    detail: 'The lock remembers it. Look for it under Activity in the app.',
    done: ({ doors }) => doors.some((door) => door.handTurns > 0),
  },
  {
    title: 'Let a guest in.',
    detail: 'Invite any address under Sharing, then open the link in its mail on a new phone.',
    done: ({ phones }) => phones.filter((phone) => phone.signedIn).length > 1,
  },
  {
    title: 'Add a bridge, and lock up from the office.',
    detail: 'Plug one in below, pair it under Bridge in the app, then press Leave.',
    done: ({ bridges }) => bridges.some((bridge) => bridge.status === 'online'),
  },
  {
    title: 'Have the door open as you come home.',
    detail: 'Under Sense, calibrate and choose Auto-unlock. Then Leave, Wait six minutes, Come home.',
    done: ({ phones }) => phones.some((phone) => phone.geofences.length > 0),
  },
  {
    title: 'Put a lock on the widget.',
    detail: 'Choose it under Profile, then tap it on the lock screen.',
    done: ({ phones }) => phones.some((phone) => phone.widget?.slots.length),
  },
  {
    title: 'Now try to break it.',
    detail: 'Jam the bolt, cut the power, let the GPS drift, or move the clock past a guest’s hours.',
    done: () => false,
  },
];

export function Hint({ world }: { world: HouseView }): ReactElement | null {
  const next = STEPS.findIndex((step) => !step.done(world));
  // A hint that was leafed to stays until the visitor gets further.
  const [leafed, setLeafed] = useState<{ from: number; to: number }>();
  const index = leafed?.from === next ? leafed.to : next;
  const step = STEPS[index];
  if (!step) return null;

  return (
    <div className="hint" role="group" aria-label="What to try">
      <span className="hint-number" aria-hidden>
        {index + 1}
      </span>
      <p aria-live="polite">
        <strong>{step.title}</strong> <span className="soft">{step.detail}</span>
      </p>
      <IconButton
        icon={ChevronLeft}
        label="Previous hint"
        disabled={index === 0}
        onClick={() => setLeafed({ from: next, to: index - 1 })}
      />
      <IconButton
        icon={ChevronRight}
        label="Next hint"
        disabled={index === STEPS.length - 1}
        onClick={() => setLeafed({ from: next, to: index + 1 })}
      />
    </div>
  );
}
