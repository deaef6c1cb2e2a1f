export { RootStack as default } from '@/ui/root/RootStack';

/** A deep link opens over the map, so that Back and Close have somewhere to return to. */
export const unstable_settings = { anchor: 'index' };
