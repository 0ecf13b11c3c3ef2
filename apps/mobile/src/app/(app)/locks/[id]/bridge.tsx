export { BridgeScreen as default } from '../../../../features/bridge/bridge-screen';
