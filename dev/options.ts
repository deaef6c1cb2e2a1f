import Constants from 'expo-constants';

export interface DevOptions {
  apiUrl: string;
  clockOffsetMs: number;
  /** Prefix of the stored state and files. */
  profile: string;
}

// On a phone, the API is on the machine that serves the bundle.
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

/** From `npm run dev`. A browser test overrides them through `globalThis.coupletDevOptions`. */
export const devOptions: DevOptions = {
  apiUrl: `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`,
  clockOffsetMs: Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0),
  profile: process.env.EXPO_PUBLIC_PROFILE ?? 'simulated',
  ...(globalThis as { coupletDevOptions?: Partial<DevOptions> }).coupletDevOptions,
};
