export { ServerScreen as default } from '../features/auth/server-screen';
