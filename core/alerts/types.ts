// The fields of the API's `Alert` that core/ reads. state/ checks them against the generated type.

type Phenomenon =
  | 'tornado'
  | 'extremeWind'
  | 'thunderstorm'
  | 'flashFlood'
  | 'snowSquall'
  | 'marine'
  | 'hurricane'
  | 'stormSurge'
  | 'tropicalStorm'
  | 'other';

export interface StormMotion {
  time: string;
  headingDeg: number;
  speedMps: number;
  positions: number[][];
}

export interface Hazards {
  hailIn: number | null;
  isHailUpperBound: boolean;
  windMph: number | null;
  isWindUpperBound: boolean;
  tornado: string | null;
  waterspout: string | null;
  flashFlood: string | null;
  snowSquall: string | null;
  damageThreat: string | null;
  riskColor: string | null;
  motion: StormMotion | null;
}

interface AlertVersion {
  threatLevel: number;
  expires: string;
  hazards: Hazards;
}

export interface AlertFields extends AlertVersion {
  id: string;
  kind: 'warning' | 'watch' | 'statement';
  phenomenon: Phenomenon;
  rank: number;
  firstIssued: string;
  issued: string;
  polygon: number[][][][];
  previous: (AlertVersion & { areaRatio: number | null }) | null;
}
