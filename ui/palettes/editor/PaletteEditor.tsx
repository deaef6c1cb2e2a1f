import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  customPaletteSchema,
  MAX_NAME_LENGTH,
  type PaletteDraft,
  reassignDraft,
} from '@/core/palettes/customPalette';
import type { StopSelection } from '@/core/palettes/stopEditing';
import { TARGET_GROUPS } from '@/core/palettes/targets';
import { selectIsUnlocked } from '@/state/entitlement';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { savePalette } from '@/state/palettes/actions';
import { setPreview } from '@/state/palettes/slice';
import { SPACING } from '@/theme/tokens';

import { Button } from '../../primitives/Button';
import { FormField } from '../../primitives/FormField';
import { Page } from '../../primitives/Page';
import { Section } from '../../primitives/Section';
import { useDiscardGuard } from '../../primitives/useDiscardGuard';
import { returnToPalettes } from '../navigation';
import { PreviewLayout } from '../PreviewLayout';
import { TargetRow } from '../TargetRow';
import { StopCard } from './StopCard';

const NAME_SCHEMA = customPaletteSchema.pick({ name: true });
const RADAR_GROUPS = TARGET_GROUPS.filter(({ source }) => source === 'radar');

export function PaletteEditor({ initialDraft }: { initialDraft: PaletteDraft }) {
  const dispatch = useAppDispatch();
  const hasLayerPalettes = useAppSelector((state) => selectIsUnlocked(state, 'layerPalettes'));
  const [draft, setDraft] = useState(initialDraft);
  const [stopIndex, setStopIndex] = useState(Math.floor(initialDraft.table.stops.length / 2));
  const form = useForm({ resolver: zodResolver(NAME_SCHEMA), defaultValues: { name: initialDraft.name } });
  const { discardDialog, releaseGuard } = useDiscardGuard(form.formState.isDirty || draft !== initialDraft);

  useEffect(() => void dispatch(setPreview(draft)), [dispatch, draft]);
  useEffect(() => () => void dispatch(setPreview(null)), [dispatch]);

  function changeSelection({ stops, index }: StopSelection) {
    setStopIndex(index);
    if (stops !== draft.table.stops) setDraft({ ...draft, table: { ...draft.table, stops } });
  }

  function saveDraft({ name }: { name: string }) {
    dispatch(savePalette({ ...draft, name }));
    releaseGuard();
    returnToPalettes(draft.targetId);
  }

  return (
    <Page
      title={initialDraft.id ? 'Edit palette' : 'New palette'}
      isScrollable={false}
      trailing={<Button label="Save" onPress={() => void form.handleSubmit(saveDraft)()} />}
    >
      <PreviewLayout targetId={draft.targetId}>
        <StopCard
          selection={{ stops: draft.table.stops, index: stopIndex }}
          unitSymbol={draft.unit.symbol}
          onChange={changeSelection}
        />
        <Section title="Details" footer="Values below the first stop are transparent.">
          <View style={styles.name}>
            <FormField control={form.control} name="name" label="Name" characterLimit={MAX_NAME_LENGTH} />
          </View>
          <TargetRow
            value={draft.targetId}
            groups={hasLayerPalettes ? TARGET_GROUPS : RADAR_GROUPS}
            onChange={(targetId) => setDraft(reassignDraft(draft, targetId))}
          />
        </Section>
      </PreviewLayout>
      {discardDialog}
    </Page>
  );
}

const styles = StyleSheet.create({ name: { padding: SPACING.gutter } });
