export { TodayScreen as default } from '../../features/steps/ui/TodayScreen';
