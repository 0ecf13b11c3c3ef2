export { SenseScreen as default } from '../../../../features/sense/sense-screen';
