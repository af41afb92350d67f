export { SpotScreen as default } from '../../../features/spots/ui/SpotScreen';
