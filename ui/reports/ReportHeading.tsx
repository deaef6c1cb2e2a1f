import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import type { ReportDraft } from '@/state/reports/types';
import { selectUnits } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { describeReport } from './descriptions';

export function ReportHeading({ draft, trailing }: { draft: ReportDraft; trailing?: ReactNode }) {
  const styles = useStyles();
  const { title, detail, icon } = describeReport(draft, useAppSelector(selectUnits));
  return (
    <View style={styles.heading}>
      <View style={styles.circle}>
        <Glyph icon={icon} size={26} color="accent" />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="value">
          {title}
        </Text>
        {detail !== '' && <Text color="textSecondary">{detail}</Text>}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  circle: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.accentMuted },
  text: { flex: 1 },
}));
