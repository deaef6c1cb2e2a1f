import { useState } from 'react';

import type { PaletteStop } from '@/core/palettes/paletteTable';
import { getTransition, type Transition } from '@/core/palettes/stopEditing';

import { ChipGroup } from '../../primitives/ChipGroup';
import { Text } from '../../primitives/Text';
import { ColorField } from './ColorField';

const TRANSITIONS = [
  { value: 'blend', label: 'Blend' },
  { value: 'solid', label: 'Solid' },
  { value: 'twoColors', label: 'Two colors' },
] as const;
const COLOR_KEYS = [
  { value: 'rgba', label: 'Start color' },
  { value: 'endRgba', label: 'End color' },
] as const;

interface StopColorsProps {
  stop: PaletteStop;
  nextStop: PaletteStop | undefined;
  onChange: (stop: PaletteStop) => void;
}

export function StopColors({ stop, nextStop, onChange }: StopColorsProps) {
  // The stop alone cannot tell a solid band from two colours that are still equal.
  const [transition, setTransition] = useState(getTransition(stop));
  const [chosenKey, setChosenKey] = useState<'rgba' | 'endRgba'>('rgba');
  const hasTwoColors = transition === 'twoColors' && nextStop !== undefined;
  const colorKey = hasTwoColors ? chosenKey : 'rgba';

  function changeTransition(next: Transition) {
    if (next === transition) return;
    const { value, rgba } = stop;
    setTransition(next);
    onChange(
      next === 'blend' ? { value, rgba } : { value, rgba, endRgba: next === 'solid' ? rgba : nextStop?.rgba },
    );
  }

  const changeColor = (color: string) =>
    onChange(
      transition === 'solid' ? { ...stop, rgba: color, endRgba: color } : { ...stop, [colorKey]: color },
    );

  return (
    <>
      {hasTwoColors && (
        <ChipGroup label="Color to edit" options={COLOR_KEYS} value={colorKey} onChange={setChosenKey} />
      )}
      <ColorField key={colorKey} color={stop[colorKey] ?? stop.rgba} onChange={changeColor} />
      {nextStop && (
        <>
          <Text variant="label">Up to the next stop</Text>
          <ChipGroup
            label="Up to the next stop"
            options={TRANSITIONS}
            value={transition}
            onChange={changeTransition}
          />
        </>
      )}
    </>
  );
}
