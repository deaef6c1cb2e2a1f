import { router } from 'expo-router';
import { useState } from 'react';

import type { TextType } from '@/state/text/endpoints';

import { Page } from '../../primitives/Page';
import { Section } from '../../primitives/Section';
import { StateView } from '../../primitives/StateView';
import { FEATURE_DESCRIPTIONS } from '../../store/featureDescriptions';
import { PageGate } from '../../store/PageGate';
import { GatedRow } from '../../store/GatedRow';
import { ProductBrowser } from './ProductBrowser';
import { TEXT_TYPES } from './textTypes';
import { TypeFilter } from './TypeFilter';

const CURRENT_QUERY = {};
const FILTERS: { value: TextType | undefined; label: string; emptyTitle: string }[] = [
  { value: undefined, label: 'All', emptyTitle: 'No current text products' },
  {
    value: 'discussion',
    label: TEXT_TYPES.discussion.name,
    emptyTitle: 'No discussions in the last 24 hours',
  },
  { value: 'statement', label: TEXT_TYPES.statement.name, emptyTitle: 'No statements in effect' },
  { value: 'outlook', label: TEXT_TYPES.outlook.name, emptyTitle: 'No current outlook texts' },
];

export function TextProductsPage({ initialType }: { initialType?: string }) {
  const [type, setType] = useState(FILTERS.find(({ value }) => value === initialType)?.value);
  const { textProducts, bulletinArchive } = FEATURE_DESCRIPTIONS;
  const controls = (
    <>
      <Section>
        <GatedRow
          feature="bulletinArchive"
          icon={bulletinArchive.icon}
          title={bulletinArchive.title}
          subtitle={bulletinArchive.summary}
          onPress={() => router.push('/text/archive')}
        />
      </Section>
      <TypeFilter label="Type" options={FILTERS} value={type} onChange={setType} />
    </>
  );
  const emptyState = (
    <StateView
      icon={textProducts.icon}
      title={FILTERS.find(({ value }) => value === type)?.emptyTitle ?? ''}
      message="New ones appear here as they are issued."
    />
  );
  return (
    <PageGate feature="textProducts" title={textProducts.title}>
      <Page title={textProducts.title} isScrollable={false}>
        <ProductBrowser query={CURRENT_QUERY} typeFilter={type} controls={controls} emptyState={emptyState} />
      </Page>
    </PageGate>
  );
}
