import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-lock/protocol';
import { CalendarClock } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Button } from '../controls';
import { setClock, worldNow } from '../store';
import { dayAndMonth, timeOfDay, useNow } from '../time';

const STEPS = { '15 min': 15 * MINUTE_MS, '1 hour': HOUR_MS, '1 day': DAY_MS };

/** The form that a `datetime-local` field takes. */
function wallTime(at: number): string {
  return new Date(at - new Date(at).getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16);
}

export function Clock(): ReactElement {
  const now = useNow();
  const [picking, setPicking] = useState(false);

  function jump(form: FormData): void {
    setClock(new Date(form.get('time') as string).getTime());
    setPicking(false);
  }

  return (
    <div className="clock" role="group" aria-label="Clock">
      <time dateTime={new Date(now).toISOString()}>
        <strong>{timeOfDay.format(now)}</strong> <span className="caption">{dayAndMonth.format(now)}</span>
      </time>
      <div className="joined">
        {Object.entries(STEPS).map(([label, ms]) => (
          <Button key={label} onClick={() => setClock(worldNow() + ms)}>
            +{label}
          </Button>
        ))}
        <Button
          icon={CalendarClock}
          aria-label="Pick a time"
          title="Pick a time"
          aria-expanded={picking}
          onClick={() => setPicking(!picking)}
        />
      </div>
      {picking && (
        <form className="joined" action={jump}>
          <input
            name="time"
            type="datetime-local"
            aria-label="Move the clock to"
            required
            min={wallTime(now + MINUTE_MS)}
            defaultValue={wallTime(now + DAY_MS)}
          />
          <Button type="submit">Go</Button>
        </form>
      )}
    </div>
  );
}
