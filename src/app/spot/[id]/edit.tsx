export { EditSpotScreen as default } from '../../../features/spots/ui/SpotScreen';
