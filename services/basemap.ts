export interface BasemapService {
  readBytes?(offset: number, byteCount: number): Promise<Uint8Array>;
}

export const bundledBasemap: BasemapService = {};
