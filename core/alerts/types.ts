import type { Schemas } from '@/services/api/types';

export type Alert = Schemas['Alert'];
export type AlertList = Schemas['AlertList'];
export type Hazards = Schemas['Hazards'];
export type StormMotion = Schemas['StormMotion'];
