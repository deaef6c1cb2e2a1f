import { requireNativeModule } from 'expo';

/** modules/widget-host. */
interface WidgetHostModule {
  /** iOS only. */
  countWidgets(): Promise<number>;
  /** iOS only. */
  reloadWidgets(): void;
  /** Android only. Replaces the previous alarm. */
  scheduleUpdate(widgetName: string, timeMs: number): void;
}

export const widgetHost = requireNativeModule<WidgetHostModule>('WidgetHost');
