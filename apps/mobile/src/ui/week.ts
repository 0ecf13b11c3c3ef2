import type { WeeklyWindow } from '@smart-lock/access';

/** The same hours on several days, which is how people think of them. */
export interface Hours {
  weekdays: number[];
  startMin: number;
  endMin: number;
}

export const WEEK = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
] as const;

export function hoursOf(windows: readonly WeeklyWindow[]): Hours[] {
  const groups: Hours[] = [];
  for (const { weekday, startMin, endMin } of windows) {
    const group = groups.find((hours) => hours.startMin === startMin && hours.endMin === endMin);
    if (group) group.weekdays.push(weekday);
    else groups.push({ weekdays: [weekday], startMin, endMin });
  }
  return groups;
}

export function windowsOf(groups: readonly Hours[]): WeeklyWindow[] {
  return groups.flatMap(({ weekdays, ...times }) => weekdays.map((weekday) => ({ weekday, ...times })));
}
