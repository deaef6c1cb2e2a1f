import { View } from 'react-native';

import { ACCOUNT_RULES } from '@/core/billing/entitlement';

import { Card } from '../primitives/Card';
import { Columns } from '../primitives/Columns';
import { Page } from '../primitives/Page';
import { Text } from '../primitives/Text';

const TERMS = {
  Payment:
    'The App Store or Google Play charges your store account when you confirm, at the price shown. Their terms of sale apply, and they handle refunds.',
  Renewal:
    'A subscription renews for the same period unless you cancel at least 24 hours before it ends. After you cancel, it works until the end of the period you paid for.',
  'When it ends': 'Its features lock and loops get shorter. Your palettes, places and settings are kept.',
  Sharing: `On iOS, Family Sharing covers both tiers. A Couplet account shares Tier 2 with up to ${ACCOUNT_RULES.maxDeviceCount} of your own devices, on iOS and Android.`,
  Safety:
    'Weather data can be late, wrong or missing. Never rely on Couplet as your only source of warnings.',
};
const PRIVACY = {
  'No tracking': 'Couplet has no ads and no analytics, and sells no data.',
  'Your location':
    'Your position leaves this device only in a report that you send, and while you share it with Spotter Network. Other requests show the radar and the area that you are viewing.',
  Purchases:
    'Our server keeps the product, dates and store reference of a subscription, so that it can unlock your features. We never see your payment details.',
  'Your account':
    'An account is optional. It holds your email address, a hash of your password, and the name, platform and date added of each device. We email you only about codes requested for your address.',
  'Deleting it':
    'Deleting your account erases all of that at once, and unlinks your subscription. It does not cancel the subscription.',
};

function ClauseCard({ title, clauses }: { title: string; clauses: Record<string, string> }) {
  return (
    <Card>
      <Text role="heading" variant="value">
        {title}
      </Text>
      {Object.entries(clauses).map(([heading, text]) => (
        <View key={heading}>
          <Text variant="bodyStrong">{heading}</Text>
          <Text color="textSecondary">{text}</Text>
        </View>
      ))}
    </Card>
  );
}

export function TermsPage() {
  return (
    <Page title="Terms and privacy">
      <Columns
        first={<ClauseCard title="Subscription terms" clauses={TERMS} />}
        second={<ClauseCard title="Privacy" clauses={PRIVACY} />}
      />
    </Page>
  );
}
