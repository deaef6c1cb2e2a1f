/** Metro's identifier of the asset. */
declare const assetModule: number;
export default assetModule;
