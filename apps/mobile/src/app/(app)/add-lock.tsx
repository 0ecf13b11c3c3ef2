export { AddLockScreen as default } from '../../features/add-lock/add-lock-screen';
