import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Image, StyleSheet, View } from 'react-native';

import { BASEMAP_CREDITS } from '@/core/basemap/credits';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Columns } from '../primitives/Columns';
import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';
import { Page } from '../primitives/Page';
import { Section } from '../primitives/Section';
import { Text } from '../primitives/Text';
import { type Credit, WEATHER_CREDITS } from './weatherCredits';

function CreditSection({
  title,
  footer,
  credits,
}: {
  title: string;
  footer?: string;
  credits: readonly Credit[];
}) {
  return (
    <Section title={title} footer={footer}>
      {credits.map(({ name, content, license, url, notice }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={`${content} · ${license}`}
          accessory={<Glyph icon={ArrowUpRightIcon} size={16} color="textSecondary" />}
          onPress={() => void openURL(url)}
        >
          {notice && (
            <Text variant="caption" color="textSecondary">
              {notice}
            </Text>
          )}
        </ListRow>
      ))}
    </Section>
  );
}

export function AboutPage() {
  return (
    <Page title="About">
      <Columns
        first={
          <>
            <View style={styles.identity}>
              <Image source={require('@/assets/icon.png')} style={styles.icon} />
              <Text variant="heading">Couplet</Text>
              <Text color="textSecondary">Version {Constants.expoConfig?.version}</Text>
            </View>
            <Section>
              <ListRow
                title="Have more than one way to get warnings"
                subtitle="Radar shows where a storm was minutes ago, and Couplet alerts you only while it is open. Follow your local officials."
                icon={WarningIcon}
              />
              <ListRow
                title="Your location stays on this device"
                subtitle="Couplet has no ads, analytics or tracking. The nearest radar and the warnings over you are worked out on your device. Your position leaves it only in a report that you send, or while you share it with Spotter Network."
                icon={ShieldCheckIcon}
              />
            </Section>
            <CreditSection
              title="Weather data"
              footer="Couplet decodes, dealiases, resamples and redraws this data. Its publishers do not endorse Couplet."
              credits={WEATHER_CREDITS}
            />
          </>
        }
        second={<CreditSection title="Map data" credits={BASEMAP_CREDITS} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs },
  icon: { width: 88, height: 88, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
});
