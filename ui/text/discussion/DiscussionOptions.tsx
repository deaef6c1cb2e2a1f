import { getAreaPositions } from '@/core/text/areas';
import { useAppSelector } from '@/state/hooks';
import { type Discussion, selectDisplayedDiscussions } from '@/state/text/discussions';

import { FeatureOptionsSheet } from '../../features/FeatureOptionsSheet';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { openDiscussion } from '../navigation';
import { AreaSwatch } from '../outlook/RiskLegend';
import { SymbolLegend } from '../SymbolLegend';
import { DISCUSSION_STYLES } from './discussionStyles';

const LEGEND_ENTRIES = Object.values(DISCUSSION_STYLES).map(({ name, code, color }) => ({
  name: `${name} (${code})`,
  symbol: <AreaSwatch color={color} />,
}));

function DiscussionRow({ discussion: { id, geometry, properties } }: { discussion: Discussion }) {
  const [position] = getAreaPositions(geometry.coordinates);
  return (
    <ListRow
      title={properties.title}
      subtitle={properties.areaNames}
      onPress={position && (() => openDiscussion(id, position))}
    />
  );
}

export function DiscussionOptions() {
  const discussions = useAppSelector(selectDisplayedDiscussions);
  return (
    <FeatureOptionsSheet id="discussion" legend={<SymbolLegend entries={LEGEND_ENTRIES} />}>
      {discussions.length > 0 && (
        <Section title="In effect in this area">
          {discussions.map((discussion) => (
            <DiscussionRow key={discussion.id} discussion={discussion} />
          ))}
        </Section>
      )}
    </FeatureOptionsSheet>
  );
}
