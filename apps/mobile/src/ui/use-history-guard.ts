/** A phone has no history beside the navigator's own. */
export function useHistoryGuard(_active: boolean, _mayLeave: () => Promise<boolean>): void {}
