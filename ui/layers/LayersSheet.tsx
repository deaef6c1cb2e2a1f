import { AlertLayerRows } from '../alerts/AlertLayerRows';
import { LightningRow, ObservationRow, ProbabilityRow } from '../features/FeatureRows';
import { GridLayerRow } from '../grids/GridLayerRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';
import { TextLayerRows } from '../text/TextLayerRows';
import { TrackLayerRow } from '../tracks/TrackStatus';

export function LayersSheet() {
  return (
    <Sheet title="Layers">
      <Section title="Severe weather">
        <AlertLayerRows />
        <TrackLayerRow />
        <LightningRow />
        <TextLayerRows />
      </Section>
      <Section title="Environment">
        <GridLayerRow kind="satellite" />
        <GridLayerRow kind="mosaic" />
        <GridLayerRow kind="analysis" />
        <GridLayerRow kind="model" />
        <ObservationRow />
        <ProbabilityRow />
        <GridLayerRow kind="contour" />
      </Section>
    </Sheet>
  );
}
