export { TransferScreen as default } from '../../../../features/sharing/transfer-screen';
