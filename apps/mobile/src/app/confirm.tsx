export { ConfirmAddressScreen as default } from '../features/auth/confirm-address-screen';
