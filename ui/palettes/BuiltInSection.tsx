import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';

import { getBuiltInPalettes } from '@/core/palettes/builtInPalettes';
import { getTarget, type TargetId } from '@/core/palettes/targets';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectActivePaletteId, selectCanCustomize } from '@/state/palettes/selectors';
import { choosePalette } from '@/state/palettes/slice';

import { IconButton } from '../primitives/IconButton';
import { Section } from '../primitives/Section';
import { openEditor } from './navigation';
import { PaletteRow } from './PaletteRow';

export function BuiltInSection({ targetId }: { targetId: TargetId }) {
  const dispatch = useAppDispatch();
  const activeId = useAppSelector((state) => selectActivePaletteId(state, targetId));
  const canCustomize = useAppSelector((state) => selectCanCustomize(state, targetId));
  return (
    <Section title="Built in">
      {getBuiltInPalettes(getTarget(targetId).defaultPalette).map(({ id, ...builtIn }) => (
        <PaletteRow
          key={id}
          {...builtIn}
          isChosen={id === activeId}
          onPress={() => dispatch(choosePalette({ targetId, paletteId: id }))}
          control={
            canCustomize && (
              <IconButton
                icon={CopyIcon}
                label={`Duplicate ${builtIn.name}`}
                variant="muted"
                onPress={() => openEditor(targetId, { copy: id })}
              />
            )
          }
        />
      ))}
    </Section>
  );
}
