export { RenderErrorScreen as ErrorBoundary } from '@/ui/startup/RenderErrorScreen';
export { StartupGate as default } from '@/ui/startup/StartupGate';

/** Puts the tabs under a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
