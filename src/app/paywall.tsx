export { PaywallScreen as default } from '../features/pro/ui/Paywall';
