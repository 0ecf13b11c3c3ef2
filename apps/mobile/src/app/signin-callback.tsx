export { SignInCallbackScreen as default } from '../features/auth/sign-in-callback-screen';
