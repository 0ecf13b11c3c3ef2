import { fileURLToPath } from 'node:url';

export const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
