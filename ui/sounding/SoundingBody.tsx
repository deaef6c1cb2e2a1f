import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SoundingResult } from '@/state/sounding/useSounding';
import { useColors } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { StateView } from '../primitives/StateView';
import { SoundingDetails } from './SoundingDetails';
import { FailureView, GapView, type GapViewProps, StoredCopyBanner } from './SoundingStates';

const LOADING_LABEL = 'Loading the sounding';

type SoundingBodyProps = GapViewProps & { result: SoundingResult };

function EmptyState({ result: { stationId, failure, isLoading, retry }, ...gapProps }: SoundingBodyProps) {
  if (isLoading) return <StateView title={LOADING_LABEL} />;
  if (failure?.kind === 'gap' && stationId) return <GapView {...gapProps} />;
  if (failure) return <FailureView failure={failure} onRetry={retry} subject="this sounding" />;
  return (
    <StateView
      icon={MapPinIcon}
      title="No station yet"
      message="Choose one, or pick a radar to get the nearest."
      action={{ label: 'Choose a station', onPress: gapProps.onChooseStation }}
    />
  );
}

export function SoundingBody(props: SoundingBodyProps) {
  const colors = useColors();
  const { sounding, outgoingSounding, failure, isLoading, retry } = props.result;
  const visibleSounding = sounding ?? outgoingSounding;
  if (!visibleSounding) return <EmptyState {...props} />;
  return (
    <>
      {sounding && failure && <StoredCopyBanner failure={failure} onRetry={retry} />}
      <View aria-busy={isLoading}>
        <View style={[styles.details, isLoading && styles.outgoing]}>
          <SoundingDetails sounding={visibleSounding} slots={props.slots} />
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-label={LOADING_LABEL}
            size="large"
            color={colors.accent}
            style={styles.spinner}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.lg },
  // The charts stay in position during a step, so that the change between two launches is easy to see.
  outgoing: { opacity: 0.35 },
  spinner: { position: 'absolute', top: 200, alignSelf: 'center' },
});
