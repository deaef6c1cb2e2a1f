import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  OverlapWidget,
  TextWidget,
} from 'react-native-android-widget';

import type { Size } from '@/core/geo/mercator';
import {
  HOME_SCREEN_FORMAT,
  type WidgetEntry,
  type WidgetSnapshot,
  type WidgetStatus,
} from '@/core/widgets/types';
import { COLORS } from '@/theme/tokens';

// The library calls these functions itself and draws the result into a bitmap, so they cannot use hooks.

const colors = COLORS.dark as Record<keyof typeof COLORS.dark, HexColor>;
const FULL_SIZE = { width: 'match_parent', height: 'match_parent' } as const;
const MIN_WIDE_WIDTH_DP = 250;
const MIN_TALL_HEIGHT_DP = 250;

interface ViewProps {
  snapshot: WidgetSnapshot;
  entry: WidgetEntry;
  size: Size;
}

function MapImage({ snapshot, entry, size }: ViewProps) {
  const sideDp = Math.max(HOME_SCREEN_FORMAT.sizePt, size.width, size.height);
  const imageProps = {
    imageWidth: sideDp,
    imageHeight: sideDp,
    resizeMode: 'center',
    style: FULL_SIZE,
  } as const;
  const [frame, overlay] = [snapshot.frames.at(-1), snapshot.overlays[entry.overlayIndex]];
  return (
    <OverlapWidget style={FULL_SIZE}>
      {frame && <ImageWidget image={`data:image/jpeg;base64,${frame.image}`} {...imageProps} />}
      {entry.isStale && <FlexWidget style={{ ...FULL_SIZE, backgroundColor: `${colors.background}8C` }} />}
      {overlay && <ImageWidget image={`data:image/png;base64,${overlay}`} {...imageProps} />}
    </OverlapWidget>
  );
}

function Line({ text, color, isBold }: { text: string; color: HexColor; isBold?: boolean }) {
  const style = { color, fontSize: isBold ? 13 : 11, fontWeight: isBold ? 'bold' : 'normal' } as const;
  return <TextWidget text={text} maxLines={2} truncate="END" style={style} />;
}

function StatusRow({ status }: { status: WidgetStatus }) {
  const color = status.color as HexColor;
  const backgroundColor = status.isUrgent ? color : colors.surface;
  return (
    <FlexWidget style={{ width: 'match_parent', paddingHorizontal: 12, paddingVertical: 6, backgroundColor }}>
      <Line isBold text={status.title} color={status.isUrgent ? colors.background : color} />
      <Line text={status.detail} color={status.isUrgent ? colors.background : colors.textSecondary} />
    </FlexWidget>
  );
}

function Heading({ title, scanText, entry }: { title: string; scanText: string; entry: WidgetEntry }) {
  return (
    <FlexWidget style={{ width: 'match_parent', paddingHorizontal: 12, paddingVertical: 6 }}>
      <TextWidget
        text={title}
        maxLines={1}
        truncate="END"
        style={{ color: colors.text, fontSize: 13, fontWeight: 'bold' }}
      />
      <Line text={scanText} color={entry.isStale ? colors.danger : colors.textSecondary} />
      {entry.notice && <Line text={entry.notice} color={colors.caution} />}
    </FlexWidget>
  );
}

/** The map is beside the text in a wide, low widget, and between the heading and the warnings otherwise. */
export function AndroidWidgetView(props: ViewProps) {
  const { snapshot, entry, size } = props;
  const [isWide, isTall] = [size.width >= MIN_WIDE_WIDTH_DP, size.height >= MIN_TALL_HEIGHT_DP];
  const isSideBySide = isWide && !isTall;
  const statuses = [entry.status, ...(isTall ? entry.warnings.slice(1, 2) : [])];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: snapshot.url }}
      accessibilityLabel={`${snapshot.title}, ${entry.scanText}, ${entry.status.title}, ${entry.status.detail}`}
      style={{
        ...FULL_SIZE,
        flexDirection: 'row',
        borderRadius: 22,
        overflow: 'hidden',
        backgroundColor: colors.background,
      }}
    >
      {isSideBySide && (
        <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
          <MapImage {...props} />
        </FlexWidget>
      )}
      <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent' }}>
        <Heading
          title={snapshot.title}
          scanText={isWide ? entry.scanText : entry.shortScanText}
          entry={entry}
        />
        <FlexWidget style={{ flex: 1, width: 'match_parent', height: 0 }}>
          {!isSideBySide && <MapImage {...props} />}
        </FlexWidget>
        {statuses.map((status, index) => (
          <StatusRow key={index} status={status} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
