import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/core/geo/mercator';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { Glyph } from '../primitives/Glyph';
import { Page } from '../primitives/Page';
import { returnToMap } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';
import { Text } from '../primitives/Text';
import { useIsWideLayout } from '../primitives/useIsWideLayout';
import { useHost } from '../root/HostContext';
import type { ShareImage } from './renderShareImage';
import { useShareImage } from './useShareImage';

function ImagePreview({ image: { base64, description, aspectRatio } }: { image: ShareImage }) {
  const [available, setAvailable] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(available.width, available.height * aspectRatio);
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout)}>
      <View style={[styles.frame, { width, height: width / aspectRatio }]}>
        <Image
          accessible
          aria-label={`Radar image: ${description}`}
          source={{ uri: `data:image/png;base64,${base64}` }}
          style={styles.image}
        />
      </View>
    </View>
  );
}

function ShareForm({ image }: { image: ShareImage }) {
  const { documents } = useHost().services;
  const isWide = useIsWideLayout();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const [hasFailed, setHasFailed] = useState(false);

  function shareImage() {
    setHasFailed(false);
    documents
      .shareDocument({ name: image.fileName, mimeType: 'image/png', content: image.bytes })
      .catch(() => setHasFailed(true));
  }

  return (
    <View style={[styles.form, isWide && styles.wideForm, { paddingBottom }]}>
      <ImagePreview image={image} />
      <View style={[styles.controls, isWide && styles.wideControls]}>
        {hasFailed && (
          <Banner
            icon={WarningCircleIcon}
            tone="danger"
            title="Can’t open the share sheet"
            message="Try again."
          />
        )}
        <View style={styles.note}>
          <Glyph icon={ShieldCheckIcon} size={18} color="success" />
          <Text variant="caption" color="textSecondary" style={styles.noteText}>
            Your position and saved locations are left out.
          </Text>
        </View>
        <Button label="Share" icon={ExportIcon} onPress={shareImage} />
      </View>
    </View>
  );
}

export function SharePage() {
  const { result, retry } = useShareImage();
  return (
    <Page title="Share image" isScrollable={result.status !== 'ready'}>
      {result.status === 'drawing' && <StateView title="Drawing the image" />}
      {result.status === 'empty' && (
        <StateView
          icon={BroadcastIcon}
          title="No radar image yet"
          message="Pick a radar and wait for a scan to load."
          action={{ label: 'Back to the map', onPress: returnToMap }}
        />
      )}
      {result.status === 'failed' && (
        <StateView
          icon={WarningCircleIcon}
          title="Can’t draw the image"
          message="The device may be low on memory."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {result.status === 'ready' && <ShareForm image={result.image} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  wideForm: { flexDirection: 'row', gap: SPACING.xl },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderRadius: RADIUS.control, boxShadow: SHADOW.inlineMap },
  image: { width: '100%', height: '100%', borderRadius: RADIUS.control },
  controls: { gap: SPACING.md },
  wideControls: { width: '36%', justifyContent: 'center' },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  noteText: { flexShrink: 1 },
});
