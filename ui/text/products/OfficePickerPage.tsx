import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getQueryFailure } from '@/state/api';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { type ForecastOffice, useListForecastOfficesQuery } from '@/state/text/endpoints';
import { selectBulletinSearch, updateBulletinSearch } from '@/state/text/options';
import { SPACING } from '@/theme/tokens';

import { Glyph } from '../../primitives/Glyph';
import { ListRow } from '../../primitives/ListRow';
import { Page } from '../../primitives/Page';
import { SearchField } from '../../primitives/SearchField';
import { StateView } from '../../primitives/StateView';
import { PageGate } from '../../store/PageGate';
import { CardRow } from './CardRow';
import { PendingView } from './ProductStates';
import { TEXT_TYPES } from './textTypes';

const formatOfficeName = ({ name, state }: ForecastOffice) => `${name}, ${state}`;

function OfficeList() {
  const dispatch = useAppDispatch();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const search = useAppSelector(selectBulletinSearch);
  const { data, error, refetch } = useListForecastOfficesQuery();
  const [searchText, setSearchText] = useState('');
  if (!data) return <PendingView failure={getQueryFailure(error)} retry={refetch} />;

  const term = searchText.trim().toLowerCase();
  const matches = data.filter((office) =>
    `${formatOfficeName(office)} ${office.id}`.toLowerCase().includes(term),
  );
  const hasAllOffices = term === '' && TEXT_TYPES[search.type].office !== 'required';
  const rows = (hasAllOffices ? [null, ...matches] : matches).map((office) => ({ office }));

  function renderRow({ item: { office }, index }: ListRenderItemInfo<(typeof rows)[number]>) {
    const isSelected = office?.id === search.office?.id;
    return (
      <CardRow index={index} count={rows.length}>
        <ListRow
          title={office ? formatOfficeName(office) : 'All offices'}
          subtitle={office?.id.slice(1)}
          isSelected={isSelected}
          accessory={isSelected && <Glyph icon={CheckIcon} size={18} color="accent" weight="bold" />}
          onPress={() => {
            dispatch(updateBulletinSearch({ office }));
            router.back();
          }}
        />
      </CardRow>
    );
  }

  return (
    <View style={styles.content}>
      <SearchField label="City, state or code" value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ office }) => office?.id ?? 'all'}
        ListEmptyComponent={
          <StateView
            icon={MagnifyingGlassIcon}
            title="No office matches"
            message="Try a city, or a code such as OUN."
          />
        }
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

export function OfficePickerPage() {
  return (
    <PageGate feature="bulletinArchive" title="Forecast office">
      <Page title="Forecast office" isScrollable={false}>
        <OfficeList />
      </Page>
    </PageGate>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
});
