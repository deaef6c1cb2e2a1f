import { type GridKind, isFieldKind } from '@/core/grids/kinds';
import { selectGridLayer } from '@/state/grids/frames';
import { selectIsFilled } from '@/state/grids/options';
import { useAppSelector } from '@/state/hooks';

import { LayerOptionsSheet } from '../../layers/LayerOptionsSheet';
import { Text } from '../../primitives/Text';
import { GridLegend } from '../GridLegend';
import { useGridStatus } from '../hooks';
import { ArchiveSection } from './ArchiveSection';
import { DisplaySection } from './DisplaySection';
import { ProblemBanner } from './ProblemBanner';
import { ProductSection } from './ProductSection';
import { RunSection } from './RunSection';

export function GridOptionsSheet({ kind }: { kind: GridKind }) {
  const layer = useAppSelector((state) => selectGridLayer(state, kind));
  const isFilled = useAppSelector((state) => selectIsFilled(state, kind));
  const legend = (
    <>
      <GridLegend kind={kind} />
      {isFilled && (
        <Text variant="caption" color="textSecondary">
          Hatched: no coverage. One filled layer at a time.
        </Text>
      )}
    </>
  );
  const credit = layer ? `Data: ${layer.credit} (${layer.sourceLabel})` : undefined;
  return (
    <LayerOptionsSheet id={kind} status={useGridStatus(kind)} legend={legend} credit={credit}>
      <ProblemBanner kind={kind} />
      <ProductSection kind={kind} />
      {kind === 'model' && <RunSection />}
      {kind === 'contour' && <ArchiveSection />}
      {isFieldKind(kind) && <DisplaySection kind={kind} />}
    </LayerOptionsSheet>
  );
}
