export { MendScreen as default } from '../../../features/mend/ui/MendScreen';
