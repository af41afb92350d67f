export { SpotsScreen as default } from '../features/spots/ui/SpotsScreen';
