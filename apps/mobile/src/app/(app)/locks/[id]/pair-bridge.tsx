export { PairBridgeScreen as default } from '../../../../features/bridge/pair-bridge-screen';
