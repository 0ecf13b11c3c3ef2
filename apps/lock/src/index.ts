export { runLock, switchLockOff, type LockOptions } from './run';
