export { RenderErrorScreen as ErrorBoundary } from '@/ui/recovery/RenderErrorScreen';
export { StartupGate as default } from '@/ui/shell/StartupGate';

/** Puts the tabs under a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
