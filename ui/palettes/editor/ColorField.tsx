import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { type ColorPickerRef, HueSlider, OpacitySlider, Panel1 } from 'reanimated-color-picker';

import { formatColor, parseColor } from '@/core/palettes/colorScale';
import { normalizeColor } from '@/core/palettes/customPalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { useHasLargeText } from '../../primitives/useHasLargeText';
import { ParsedField } from './ParsedField';

const THUMB_SIZE = 32;
const OPAQUE_LENGTH = '#rrggbb'.length;

const parseHex = (text: string) => /^#?([0-9a-f]{6})$/i.exec(text)?.[1] ?? null;
const parsePercent = (text: string) => (/^\d+$/.test(text) && Number(text) <= 100 ? Number(text) : null);

export function ColorField({ color, onChange }: { color: string; onChange: (color: string) => void }) {
  // The picker gets only typed colours: its own, rounded to 8 bits, would move the thumbs during a drag.
  const [initialColor] = useState(color);
  const pickerRef = useRef<ColorPickerRef>(null);
  const [red, green, blue, alpha] = parseColor(color);
  const isStacked = useHasLargeText();

  function applyTypedColor(typedColor: string) {
    pickerRef.current?.setColor(typedColor);
    onChange(typedColor);
  }

  return (
    <>
      <ColorPicker
        ref={pickerRef}
        value={initialColor}
        sliderThickness={MIN_TOUCH_SIZE}
        thumbSize={THUMB_SIZE}
        thumbShape="ring"
        boundedThumb
        onChangeJS={({ hex }) => onChange(normalizeColor(hex))}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" style={styles.slider} />
        <OpacitySlider accessibilityLabel="Opacity" style={styles.slider} />
      </ColorPicker>
      <View style={[styles.fields, !isStacked && styles.row]}>
        <View style={!isStacked && styles.field}>
          <ParsedField
            label="Hex color"
            autoCapitalize="characters"
            value={color.slice(0, OPAQUE_LENGTH).toUpperCase()}
            parse={parseHex}
            errorMessage="Six digits, as in #3CC46B."
            onChange={(digits) => applyTypedColor(normalizeColor(`#${digits}${color.slice(OPAQUE_LENGTH)}`))}
          />
        </View>
        <View style={!isStacked && styles.field}>
          <ParsedField
            label="Opacity in %"
            keyboardType="number-pad"
            value={String(Math.round((alpha / 255) * 100))}
            parse={parsePercent}
            errorMessage="From 0 to 100."
            onChange={(percent) =>
              applyTypedColor(formatColor([red, green, blue, Math.round((percent / 100) * 255)]))
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm, marginVertical: SPACING.xs },
  panel: { height: 112, borderRadius: RADIUS.control },
  slider: { borderRadius: RADIUS.pill },
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
