import type { ReactNode } from 'react';

import type { LayerStatus } from '@/core/layers/status';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { type PaidLayerId, selectIsLayerActive, selectLayerOpacity, setLayerOpacity } from '@/state/layers';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';
import { Text } from '../primitives/Text';
import { ValueSlider } from '../primitives/ValueSlider';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { FeatureGate } from '../store/FeatureGate';
import { LayerToggle } from './LayerToggle';
import { ProblemBanner } from './ProblemBanner';
import { useLayerStatusText } from './useLayerStatusText';

interface LayerOptionsSheetProps {
  id: PaidLayerId;
  status: LayerStatus;
  legend: ReactNode;
  credit?: string;
  /** False for a layer that is always drawn in full. */
  hasOpacity?: boolean;
  onRetry?: () => void;
  /** The layer's own sections, such as its product choice. */
  children?: ReactNode;
}

export function LayerOptionsSheet({
  id,
  status,
  legend,
  credit,
  hasOpacity = true,
  onRetry,
  children,
}: LayerOptionsSheetProps) {
  const dispatch = useAppDispatch();
  const { title, summary } = FEATURE_DESCRIPTIONS[id];
  const isActive = useAppSelector((state) => selectIsLayerActive(state, id));
  const opacity = useAppSelector((state) => selectLayerOpacity(state, id));
  const statusText = useLayerStatusText(status);
  return (
    <Sheet title={title} isPartial hasBackButton>
      <FeatureGate feature={id}>
        <Section>
          <ListRow
            title="Show on the map"
            subtitle={isActive ? statusText.text : summary}
            subtitleColor={isActive ? statusText.color : undefined}
            control={<LayerToggle id={id} label={`Show ${title}`} />}
          >
            {legend}
          </ListRow>
        </Section>
        {isActive && <ProblemBanner statusKind={status.kind} onRetry={onRetry} />}
        {children}
        {hasOpacity && (
          <Section footer={credit}>
            <ListRow
              title="Opacity"
              accessory={<Text color="textSecondary">{Math.round(opacity * 100)}%</Text>}
            >
              <ValueSlider
                label="Opacity"
                value={opacity}
                min={0.2}
                max={1}
                step={0.05}
                onChange={(value) => dispatch(setLayerOpacity({ id, opacity: value }))}
              />
            </ListRow>
          </Section>
        )}
      </FeatureGate>
    </Sheet>
  );
}
