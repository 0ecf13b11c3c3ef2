export type { PhoneChange } from './changes';
export { startDemo, type Demo } from './demo';
