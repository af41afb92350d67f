export { TabsLayout as default } from '../../features/shell/ui/TabsLayout';
