export { WalksScreen as default } from '../../features/walks/ui/WalksScreen';
