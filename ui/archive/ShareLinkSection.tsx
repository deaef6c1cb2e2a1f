import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { useState } from 'react';
import { Share } from 'react-native';

import { formatRadarLink } from '@/core/archive/links';
import { selectArchiveLink } from '@/state/archive/selectors';
import { useAppSelector } from '@/state/hooks';
import type { RootState } from '@/state/store';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Text } from '../primitives/Text';

function selectLinkUrl(state: RootState): string | null {
  const link = selectArchiveLink(state);
  return link && formatRadarLink(link);
}

/** Shows only while the archive is open. */
export function ShareLinkSection() {
  const url = useAppSelector(selectLinkUrl);
  const [hasFailed, setHasFailed] = useState(false);
  if (!url) return null;
  return (
    <Section title="On the map now">
      <ListRow
        title="Share a link to this frame"
        subtitle={hasFailed ? 'Sharing didn’t open. You can copy the link below.' : undefined}
        subtitleColor="caution"
        icon={LinkIcon}
        onPress={() => void Share.share({ message: url }).catch(() => setHasFailed(true))}
      >
        <Text selectable variant="caption" color="textSecondary">
          {url}
        </Text>
      </ListRow>
    </Section>
  );
}
