import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsDataPlanLinked, selectLinkedAccount } from '@/state/linkedAccounts/slice';
import { radarApi } from '@/state/radar/api';
import { getProviderFeature, selectPreferredProviderId } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';
import { useColors } from '@/theme/ThemeContext';

import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { GatedRow } from '../store/GatedRow';

const CHECK_SIZE = 18;

function UnlinkedDataPlanRow({ name }: { name: string }) {
  const isRevoked = useAppSelector((state) => selectLinkedAccount(state, 'dataPlan')?.status === 'revoked');
  return (
    <ListRow
      title={name}
      subtitle={isRevoked ? 'Your key was revoked. Enter a new one.' : 'Enter your key to use it.'}
      subtitleColor={isRevoked ? 'caution' : 'textSecondary'}
      icon={KeyIcon}
      onPress={() => router.push('/accounts')}
    />
  );
}

export function ProviderRows() {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const preferredId = useAppSelector(selectPreferredProviderId);
  const isDataPlanLinked = useAppSelector(selectIsDataPlanLinked);
  const { data: providers, isFetching, refetch } = radarApi.useGetProvidersQuery();
  if (!providers) {
    return isFetching ? (
      <ListRow title="Loading providers…" leading={<ActivityIndicator color={colors.accent} />} />
    ) : (
      <ListRow
        title="Providers are unavailable"
        subtitle="Can’t reach the radar service."
        icon={CloudSlashIcon}
        accessory={
          <Text variant="label" color="accent">
            Retry
          </Text>
        }
        onPress={() => void refetch()}
      />
    );
  }
  const selectedId = preferredId ?? providers[0]?.id;
  return providers.map(({ id, name, description }, index) =>
    id === 'dataPlan' && !isDataPlanLinked ? (
      <UnlinkedDataPlanRow key={id} name={name} />
    ) : (
      <GatedRow
        key={id}
        feature={getProviderFeature(id)}
        title={name}
        subtitle={description}
        icon={CloudArrowDownIcon}
        isSelected={id === selectedId}
        accessory={
          <View style={styles.check}>
            {id === selectedId && <Glyph icon={CheckIcon} size={CHECK_SIZE} color="accent" weight="bold" />}
          </View>
        }
        onPress={() => dispatch(updateRadarOptions({ providerId: index === 0 ? null : id }))}
      />
    ),
  );
}

const styles = StyleSheet.create({ check: { width: CHECK_SIZE } });
