import {
  describeSchedule,
  endOfDay,
  firstDay,
  lastDay,
  scheduleProblem,
  scheduleSchema,
  startOfDay,
  wallClock,
  type Schedule,
  type ScheduleProblem,
} from '@smart-lock/access';
import { DAY_MS } from '@smart-lock/protocol';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/use-phone';
import { cityOf } from '../../lib/words';
import { Banner, Column, OptionalDatePicker, WindowsPicker } from '../../ui';

/** The first thing wrong with a schedule as picked, by the rules that the server applies. */
export function problemWith(schedule: Schedule, timezone: string, now: number): ScheduleProblem | undefined {
  const issue = scheduleSchema.safeParse(schedule).error?.issues[0];
  if (issue) return { field: issue.path[0] as ScheduleProblem['field'], message: issue.message };
  return scheduleProblem(schedule, timezone, now);
}

interface ScheduleFieldsProps {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  timezone: string;
  /** Shown in place of what these fields find by themselves. */
  problem?: ScheduleProblem;
}

/** Start and end dates and weekly hours, summed up in plain words in the lock's time. */
export function ScheduleFields({ value, onChange, timezone, ...given }: ScheduleFieldsProps): ReactElement {
  const now = useNow();
  const { startsAt, endsAt, windows } = value;
  const problem = given.problem ?? problemWith(value, timezone, now);
  const errorOf = (field: ScheduleProblem['field']): string | undefined =>
    problem?.field === field ? problem.message : undefined;
  const start = Math.max(now, startsAt ? Date.parse(startsAt) : now);
  return (
    <Column>
      <WindowsPicker
        label="Hours"
        value={windows}
        error={errorOf('windows')}
        onChange={(picked) => onChange({ ...value, windows: picked })}
      />
      <OptionalDatePicker
        label="First day"
        emptyLabel="Right away"
        suggestion={wallClock(now + DAY_MS, timezone).date}
        value={startsAt && firstDay(startsAt, timezone)}
        error={errorOf('startsAt')}
        onChange={(day) => onChange({ ...value, startsAt: day && startOfDay(day, timezone) })}
      />
      <OptionalDatePicker
        label="Last day"
        emptyLabel="No end"
        suggestion={wallClock(start + 7 * DAY_MS, timezone).date}
        value={endsAt && lastDay(endsAt, timezone)}
        error={errorOf('endsAt')}
        onChange={(day) => onChange({ ...value, endsAt: day && endOfDay(day, timezone) })}
      />
      {!problem && (
        <Banner
          icon={CalendarClock}
          message={describeSchedule(value, timezone)}
          detail={`By the clock at the door (${cityOf(timezone)}).`}
        />
      )}
    </Column>
  );
}
