export { RecapsScreen as default } from '../features/recaps/ui/RecapsScreen';
