import { router } from 'expo-router';

import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { GatedRow } from '../store/GatedRow';

export function ArchiveToolRow() {
  const { summary, icon } = FEATURE_DESCRIPTIONS.archive;
  return (
    <GatedRow
      feature="archive"
      title="Archive"
      subtitle={summary}
      icon={icon}
      onPress={() => router.replace('/archive')}
    />
  );
}
