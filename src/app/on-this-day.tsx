export { OnThisDayScreen as default } from '../features/on-this-day/ui/OnThisDayScreen';
