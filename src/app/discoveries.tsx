export { DiscoveriesScreen as default } from '../features/discoveries/ui/DiscoveriesScreen';
