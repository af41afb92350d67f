export { ExploreScreen as default } from '../../features/pro/ui/ExploreScreen';
