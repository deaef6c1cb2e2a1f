import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';

import { DEFAULT_PALETTE_ID } from '@/core/palettes/builtInPalettes';
import { getTarget, type TargetId } from '@/core/palettes/targets';
import { useAppSelector } from '@/state/hooks';
import { selectCanCustomize, selectTargetPalettes } from '@/state/palettes/selectors';

import { Section } from '../primitives/Section';
import { GatedRow } from '../store/GatedRow';
import { CustomPaletteRow } from './CustomPaletteRow';
import { openEditor } from './navigation';

const LOCKED_FOOTER = 'Your palettes are kept while they are locked, and you can still export them.';

export function CustomSection({ targetId, onImport }: { targetId: TargetId; onImport: () => void }) {
  const palettes = useAppSelector((state) => selectTargetPalettes(state, targetId));
  const canCustomize = useAppSelector((state) => selectCanCustomize(state, targetId));
  const { feature } = getTarget(targetId);
  return (
    <Section title="Your palettes" footer={palettes.length > 0 && !canCustomize ? LOCKED_FOOTER : undefined}>
      {palettes.map((palette) => (
        <CustomPaletteRow key={palette.id} palette={palette} targetId={targetId} />
      ))}
      <GatedRow
        feature={feature}
        icon={PlusIcon}
        title="New palette"
        subtitle="Start from the standard colors"
        onPress={() => openEditor(targetId, { copy: DEFAULT_PALETTE_ID })}
      />
      <GatedRow
        feature={feature}
        icon={FileArrowDownIcon}
        title="Import a file"
        subtitle="Color tables (.pal) from GRLevelX or RadarScope"
        onPress={onImport}
      />
    </Section>
  );
}
