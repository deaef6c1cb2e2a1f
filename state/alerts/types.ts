import type { Schemas } from '@/services/api/types';

/** `archive` marks an alert of an archive window. With a `textId`, its text has to be requested. */
export type Alert = Schemas['Alert'] & { archive?: { textId: string | null; areTagsMissing: boolean } };
export type AlertList = Schemas['AlertList'];
