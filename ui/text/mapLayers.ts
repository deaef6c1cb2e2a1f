import type { MapLayerFactory } from '../map/mapLayer';
import { createDiscussionLayer } from './discussion/discussionLayer';
import { createMarkLayer } from './markLayer';
import { createOutlookFillLayer, createOutlookLineLayer } from './outlook/outlookLayers';

export const textFillLayers: MapLayerFactory[] = [createOutlookFillLayer];
export const textAreaLayers: MapLayerFactory[] = [createOutlookLineLayer, createDiscussionLayer];
export const stormReportLayers: MapLayerFactory[] = [createMarkLayer];
