import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { reflowText } from '@/core/alerts/text';
import type { Alert } from '@/state/alerts/types';
import { formatTime, type TimeDisplay } from '@/core/time';
import { selectAlertCredit } from '@/state/alerts/selectors';
import { zoomToAlert } from '@/state/alerts/zoom';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { returnToMap } from '../primitives/Sheet';
import { useAlertText } from './useAlertText';

function createShareMessage(alert: Alert, display: TimeDisplay, credit = ''): string {
  const heading = `${alert.title} until ${formatTime(alert.expires, display, alert.archive ? 'full' : 'dateTime')}`;
  const paragraphs = reflowText(alert.text).map(({ label, body }) => (label ? `${label}: ${body}` : body));
  return [[heading, alert.areaNames, alert.office].join('\n'), ...paragraphs, credit].join('\n\n').trim();
}

export function AlertActions({ alert }: { alert: Alert }) {
  const dispatch = useAppDispatch();
  const display = useAppSelector(selectTimeDisplay);
  const credit = useAppSelector((state) => selectAlertCredit(state, alert));
  const { text } = useAlertText(alert);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function zoomToOutline() {
    returnToMap();
    dispatch(zoomToAlert(alert));
  }

  function shareAlert() {
    setHasShareFailed(false);
    Share.share({ message: createShareMessage({ ...alert, text }, display, credit) }).catch(() =>
      setHasShareFailed(true),
    );
  }

  return (
    <>
      {alert.polygon.length === 0 ? (
        <Button label="Share" icon={ExportIcon} variant="secondary" onPress={shareAlert} />
      ) : (
        <View style={styles.row}>
          <Button label="Zoom" icon={CornersOutIcon} onPress={zoomToOutline} style={styles.zoom} />
          <IconButton icon={ExportIcon} label="Share" onPress={shareAlert} style={styles.share} />
        </View>
      )}
      {hasShareFailed && (
        <Banner
          icon={ExportIcon}
          title="Sharing didn’t open"
          message="You can select and copy the text below."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  zoom: { flex: 1 },
  share: { width: 48, height: 48 },
});
