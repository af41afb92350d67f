export { NewSpotScreen as default } from '../../features/spots/ui/NewSpotScreen';
