import { type ComponentType, createContext, use } from 'react';

import type { Typefaces } from '@/services/typefaces';
import type { Services } from '@/services/types';
import type { WidgetService } from '@/services/widgets/types';

import type { DatePickerProps } from '../primitives/DatePicker';

/** What an entry point hands to the app. */
export interface Host {
  services: Services;
  DatePicker: ComponentType<DatePickerProps>;
  /** Absent in a build without the native widget code, such as Expo Go. */
  widgets?: WidgetService;
  /** Shown at the end of the More sheet. */
  MenuExtension?: ComponentType;
}

export type LoadedHost = Host & { typefaces: Typefaces };

export const HostContext = createContext<LoadedHost | null>(null);

export function useHost(): LoadedHost {
  const host = use(HostContext);
  if (!host) throw new Error('useHost was called outside AppProviders');
  return host;
}
