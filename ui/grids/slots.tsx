export { GridLayerRow } from './GridLayerRow';
export { GridReadouts } from './GridReadouts';
export { GridStatusChips } from './GridStatusChips';
export { gridFillLayers, gridLineLayers } from './mapLayers';
