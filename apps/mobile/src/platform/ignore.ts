/** For a failure that leaves nothing to do, such as closing a link that has already dropped. */
export function ignore(): void {}
