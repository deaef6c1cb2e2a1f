import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { useState } from 'react';

import { getTarget } from '@/core/palettes/targets';
import { useAppSelector, useAppStore } from '@/state/hooks';
import { selectHasRoomForPalette } from '@/state/palettes/actions';
import { createInitialDraft, type DraftSource } from '@/state/palettes/drafts';
import { selectCanCustomize } from '@/state/palettes/selectors';

import { Page } from '../../primitives/Page';
import { StateView } from '../../primitives/StateView';
import { PageGate } from '../../store/PageGate';
import { FULL_NOTICE } from '../ImportNotice';
import { returnToPalettes } from '../navigation';
import { PaletteEditor } from './PaletteEditor';

const MISSING_NOTICE = { title: 'Palette not found', message: 'It may have been deleted.' };

export function PaletteEditorPage(source: DraftSource) {
  const store = useAppStore();
  const [draft] = useState(() => createInitialDraft(store.getState(), source));
  const [hasRoom] = useState(() => !source.isCopy || selectHasRoomForPalette(store.getState()));
  const targetId = draft?.targetId ?? source.targetId;
  const canCustomize = useAppSelector((state) => selectCanCustomize(state, targetId));
  if (draft && hasRoom && canCustomize) return <PaletteEditor initialDraft={draft} />;
  return (
    <PageGate feature={getTarget(targetId).feature} title="Edit palette">
      <Page title="Edit palette">
        <StateView
          {...(draft ? FULL_NOTICE : MISSING_NOTICE)}
          icon={PaletteIcon}
          action={{ label: 'Back to palettes', onPress: () => returnToPalettes(targetId) }}
        />
      </Page>
    </PageGate>
  );
}
