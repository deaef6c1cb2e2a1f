import type { components } from './schema';

/** The server's request and response bodies by name, such as `Schemas['Scan']`. */
export type Schemas = components['schemas'];
