export { LockSettingsScreen as default } from '../../../../features/lock-settings/lock-settings-screen';
