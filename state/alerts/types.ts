import type { Schemas } from '@/services/api/types';

export type Alert = Schemas['Alert'];
export type AlertList = Schemas['AlertList'];
