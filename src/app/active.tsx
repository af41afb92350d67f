export { ActiveWalkScreen as default } from '../features/recording/ui/ActiveWalkScreen';
