export { BridgesScreen as default } from '../../features/bridge/bridges-screen';
