export { StreetsScreen as default } from '../features/streets/ui/StreetsScreen';
