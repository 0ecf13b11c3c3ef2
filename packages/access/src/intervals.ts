/** Milliseconds since 1970 UTC. The end is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

/** Sorts, drops empty intervals, and joins those that touch or overlap. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  const sorted = intervals.filter(({ start, end }) => start < end).sort((a, b) => a.start - b.start);
  for (const { start, end } of sorted) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export function clipInterval(interval: Interval, bounds: Interval): Interval {
  return { start: Math.max(interval.start, bounds.start), end: Math.min(interval.end, bounds.end) };
}
