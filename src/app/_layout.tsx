export { RootLayout as default } from '../features/shell/ui/RootLayout';
export { ScreenCrash as ErrorBoundary } from '../features/shell/ui/ScreenCrash';

// A link straight to a walk still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
