import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { TargetId } from '@/core/palettes/targets';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { type ImportOutcome, importPalette, pickPaletteFile } from '@/state/palettes/actions';
import { selectProductCode } from '@/state/radar/selectors';

import { Page } from '../primitives/Page';
import { Section } from '../primitives/Section';
import { BuiltInSection } from './BuiltInSection';
import { CustomSection } from './CustomSection';
import { ImportNotice } from './ImportNotice';
import { PreviewLayout } from './PreviewLayout';
import { TargetRow } from './TargetRow';

const showTarget = (product: TargetId) => router.setParams({ product });

/** Without `requestedId`, the page shows the palettes of the radar's current product. */
export function PalettesPage({ requestedId }: { requestedId?: TargetId }) {
  const dispatch = useAppDispatch();
  const productCode = useAppSelector(selectProductCode);
  const targetId = requestedId ?? productCode;
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  function showOutcome(nextOutcome: ImportOutcome | null) {
    if (!nextOutcome) return;
    setOutcome(nextOutcome);
    if (nextOutcome.kind === 'imported') showTarget(nextOutcome.palette.targetId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Page title="Palettes" isScrollable={false}>
      <PreviewLayout targetId={targetId} scrollRef={scrollRef}>
        {outcome && (
          <ImportNotice
            outcome={outcome}
            onDismiss={() => setOutcome(null)}
            onSort={(document) => {
              setOutcome(null);
              void dispatch(importPalette(document, targetId, { sortStops: true })).then(showOutcome);
            }}
          />
        )}
        <Section>
          <TargetRow value={targetId} onChange={showTarget} />
        </Section>
        <BuiltInSection targetId={targetId} />
        <CustomSection
          targetId={targetId}
          onImport={() => void dispatch(pickPaletteFile(targetId)).then(showOutcome)}
        />
      </PreviewLayout>
    </Page>
  );
}
