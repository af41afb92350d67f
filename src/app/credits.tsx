export { CreditsScreen as default } from '../features/support/ui/CreditsScreen';
