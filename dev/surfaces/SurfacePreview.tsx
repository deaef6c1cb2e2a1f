import type { Host } from '@/ui/root/HostContext';
import { Root } from '@/ui/root/Root';
import { TvRoot } from '@/ui/tv/TvRoot';

import { CarPreview } from './CarPreview';
import { KeyboardRemote } from './KeyboardRemote';

/** In the browser, /car and /tv show those screens in place of the phone's. */
export function SurfacePreview({ host }: { host: Host }) {
  const { pathname } = window.location;
  if (pathname === '/car') return <CarPreview services={host.services} />;
  if (pathname === '/tv') return <TvRoot services={host.services} Remote={KeyboardRemote} />;
  return <Root host={host} />;
}
