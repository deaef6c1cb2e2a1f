import { router } from 'expo-router';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';

import { type GridKind, isFieldKind } from '@/core/grids/kinds';
import { selectIsArchive } from '@/state/archive/slice';
import { selectGridLayer } from '@/state/grids/frames';
import { retryGridLayer } from '@/state/grids/listing';
import { selectIsFilled, selectProductId } from '@/state/grids/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { LayerOptionsSheet } from '../../layers/LayerOptionsSheet';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { Text } from '../../primitives/Text';
import { GridLegend } from '../GridLegend';
import { useGridStatus } from '../hooks';
import { ArchiveSection } from './ArchiveSection';
import { DisplaySection } from './DisplaySection';
import { ProductSection } from './ProductSection';
import { RunSection } from './RunSection';

export function GridOptionsSheet({ kind }: { kind: GridKind }) {
  const dispatch = useAppDispatch();
  const layer = useAppSelector((state) => selectGridLayer(state, kind));
  const isFilled = useAppSelector((state) => selectIsFilled(state, kind));
  const isArchive = useAppSelector(selectIsArchive);
  const product = useAppSelector((state) => selectProductId(state, kind));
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
    <LayerOptionsSheet
      id={kind}
      status={useGridStatus(kind)}
      legend={legend}
      credit={credit}
      onRetry={() => dispatch(retryGridLayer(kind))}
    >
      <ProductSection kind={kind} />
      {kind === 'model' && !isArchive && <RunSection />}
      {kind === 'contour' && !isArchive && <ArchiveSection />}
      {isFieldKind(kind) && <DisplaySection kind={kind} />}
      {kind !== 'contour' && (
        <Section>
          <ListRow
            title="Palette"
            icon={PaletteIcon}
            onPress={() => router.push({ pathname: '/palettes', params: { product } })}
          />
        </Section>
      )}
    </LayerOptionsSheet>
  );
}
