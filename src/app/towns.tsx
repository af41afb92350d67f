export { TownsScreen as default } from '../features/fog/ui/TownsScreen';
