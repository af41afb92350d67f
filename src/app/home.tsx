export { HomeScreen as default } from '../features/streets/ui/HomeScreen';
