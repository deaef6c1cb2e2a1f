import { MOORE } from './alerts';

export const HOME = { id: 'home', name: 'Home', ...MOORE };
/** In Tulsa, under KINX. */
export const WORK = { id: 'work', name: 'Work', lat: 36.154, lon: -95.993 };
export const CABIN = { id: 'cabin', name: 'Cabin', lat: 34.16, lon: -94.7 };
