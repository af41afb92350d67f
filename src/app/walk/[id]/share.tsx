export { ShareScreen as default } from '../../../features/sharing/ui/ShareScreen';
