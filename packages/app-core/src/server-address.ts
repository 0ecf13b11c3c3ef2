import { PhoneError } from './outcome';

const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[\p{L}\d._-]+)(:\d{1,5})?(\/[^\s?#]*)?(?:[?#]\S*)?$/iu;
/** Hosts that are only reached within a home network, where a certificate is rarely to be had. */
const LOCAL_HOST =
  /^(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|.+\.local)$/;

/** The server's base URL, from an address as someone types it or from any link to its web app. */
export function serverUrlOf(address: string): string {
  const [, scheme, name, port = '', path = ''] = ADDRESS.exec(address.trim()) ?? [];
  if (!name) throw new PhoneError('bad_address', 'Enter an address like locks.example.com.');
  const host = name.toLowerCase();
  const base = path.replace(/\/(app|house)(\/.*)?$/, '').replace(/\/+$/, '');
  return `${scheme?.toLowerCase() ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port}${base}`;
}
