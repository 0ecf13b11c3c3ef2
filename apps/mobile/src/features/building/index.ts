export { BuildingNav } from './building-nav';
