import { shallowEqual } from 'react-redux';
import Svg, { Rect } from 'react-native-svg';

import { selectNearbyAlerts } from '@/state/alerts/selectors';
import { useAppSelector } from '@/state/hooks';
import { selectStatementStatus } from '@/state/text/statements';
import { COLORS } from '@/theme/tokens';

import { AlertRow } from '../../alerts/AlertRow';
import { LayerOptionsSheet } from '../../layers/LayerOptionsSheet';
import { Section } from '../../primitives/Section';
import { SymbolLegend } from '../SymbolLegend';

const OUTLINE_SYMBOL = (
  <Svg width={28} height={20}>
    <Rect width={28} height={20} rx={5} fill={COLORS.dark.background} />
    <Rect x={5} y={5} width={18} height={10} fill="none" stroke={COLORS.dark.text} strokeWidth={1.2} />
  </Svg>
);

export function StatementOptions() {
  const statements = useAppSelector(selectNearbyAlerts).filter(({ kind }) => kind === 'statement');
  return (
    <LayerOptionsSheet
      id="statement"
      status={useAppSelector(selectStatementStatus, shallowEqual)}
      legend={<SymbolLegend entries={[{ name: 'Special weather statement', symbol: OUTLINE_SYMBOL }]} />}
      hasOpacity={false}
    >
      {statements.length > 0 && (
        <Section title="In range of this radar">
          {statements.map((alert) => (
            <AlertRow key={alert.id} alert={alert} isOverUser={false} />
          ))}
        </Section>
      )}
    </LayerOptionsSheet>
  );
}
