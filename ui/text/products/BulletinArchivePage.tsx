import { router } from 'expo-router';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { StyleSheet, View } from 'react-native';

import { formatTime, formatUtcDate } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectBulletinSearch, updateBulletinSearch } from '@/state/text/options';
import { SPACING } from '@/theme/tokens';

import { ListRow } from '../../primitives/ListRow';
import { Page } from '../../primitives/Page';
import { Section } from '../../primitives/Section';
import { StateView } from '../../primitives/StateView';
import { useHasLargeText } from '../../primitives/useHasLargeText';
import { useHost } from '../../root/HostContext';
import { FEATURE_DESCRIPTIONS } from '../../store/featureDescriptions';
import { PageGate } from '../../store/PageGate';
import { ProductBrowser } from './ProductBrowser';
import { TEXT_TYPES } from './textTypes';
import { TypeRow } from './TypeRow';

const ARCHIVE_YEAR_COUNT = 20;

const openOfficePicker = () => router.push('/text/offices');

function SearchForm({ date, today }: { date: string; today: string }) {
  const dispatch = useAppDispatch();
  const { DatePicker } = useHost();
  const { type, office } = useAppSelector(selectBulletinSearch);
  const officeUse = TEXT_TYPES[type].office;
  const noOfficeText = officeUse === 'required' ? 'Choose one' : 'All offices';
  const hasLargeText = useHasLargeText();
  const datePicker = (
    <DatePicker
      label="Date"
      mode="date"
      timeDisplay="utc"
      value={new Date(`${date}T12:00Z`)}
      minimumDate={new Date(Date.UTC(new Date(today).getUTCFullYear() - ARCHIVE_YEAR_COUNT, 0))}
      maximumDate={new Date(`${today}T23:59Z`)}
      onChange={(value) => dispatch(updateBulletinSearch({ date: formatUtcDate(value.getTime()) }))}
    />
  );
  return (
    <Section footer={type === 'statement' ? 'The archive has US statements only.' : undefined}>
      <TypeRow value={type} onChange={(value) => dispatch(updateBulletinSearch({ type: value }))} />
      {officeUse !== 'unused' && (
        <ListRow
          icon={BuildingsIcon}
          title="Office"
          subtitle={office ? `${office.name}, ${office.state}` : noOfficeText}
          onPress={openOfficePicker}
        />
      )}
      <ListRow
        icon={CalendarBlankIcon}
        title="Date"
        subtitle="UTC"
        control={!hasLargeText && <View style={styles.control}>{datePicker}</View>}
      >
        {hasLargeText && <View style={styles.picker}>{datePicker}</View>}
      </ListRow>
    </Section>
  );
}

function ArchiveBrowser() {
  const today = useAppSelector((state) => formatUtcDate(selectNow(state)));
  const search = useAppSelector(selectBulletinSearch);
  const { name, office: officeUse } = TEXT_TYPES[search.type];
  const office = officeUse === 'unused' ? null : search.office;
  const date = search.date ?? today;
  const isOfficeMissing = officeUse === 'required' && !office;
  const emptyState = isOfficeMissing ? (
    <StateView
      icon={BuildingsIcon}
      title="Which office?"
      message={`Each office issues its own ${name.toLowerCase()}.`}
      action={{ label: 'Choose an office', onPress: openOfficePicker }}
    />
  ) : (
    <StateView
      icon={FEATURE_DESCRIPTIONS.bulletinArchive.icon}
      title="Nothing on this day"
      message={`The archive has no ${name.toLowerCase()}${office ? ` for ${office.name}` : ''} from ${formatTime(date, 'utc', 'date')}. Try another day or type.`}
    />
  );
  return (
    <ProductBrowser
      query={isOfficeMissing ? null : { type: search.type, date, ...(office && { office: office.id }) }}
      controls={<SearchForm date={date} today={today} />}
      emptyState={emptyState}
    />
  );
}

export function BulletinArchivePage() {
  return (
    <PageGate feature="bulletinArchive" title={FEATURE_DESCRIPTIONS.bulletinArchive.title}>
      <Page title={FEATURE_DESCRIPTIONS.bulletinArchive.title} isScrollable={false}>
        <ArchiveBrowser />
      </Page>
    </PageGate>
  );
}

const styles = StyleSheet.create({
  control: { paddingVertical: SPACING.sm },
  picker: { alignItems: 'flex-start' },
});
