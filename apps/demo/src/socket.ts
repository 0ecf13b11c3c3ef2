/** The pages outlive a restart of the demo, and find it again within a second or two. */
export const RECONNECT = { minReconnectionDelay: 300, maxReconnectionDelay: 2000 };

export function socketAddress(path: string): string {
  return `ws://${location.host}${path}`;
}
