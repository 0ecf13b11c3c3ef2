/** Someone who opens the app by itself needs a way to the doors. */
export function linkToHouse(): void {
  const link = Object.assign(document.createElement('a'), { href: '/house/', textContent: 'Virtual house' });
  link.style.cssText = `position: fixed; z-index: 1000; top: 40%; right: 0; padding: 12px 4px; writing-mode: vertical-rl;
    background: #1247c4; color: #fff; font: 500 12px/16px ui-monospace, monospace; letter-spacing: 0.08em;
    text-decoration: none; text-transform: uppercase`;
  addEventListener('DOMContentLoaded', () => document.body.append(link));
}
