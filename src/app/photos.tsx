export { ViewerScreen as default } from '../features/media/ui/ViewerScreen';
