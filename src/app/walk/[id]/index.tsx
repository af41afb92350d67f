export { WalkSummaryScreen as default } from '../../../features/walks/ui/WalkSummaryScreen';
