import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';

import { isExpired } from '@/core/text/outlooks';
import { formatTime } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import type { TextProduct } from '@/state/text/endpoints';

import { Badge } from '../../primitives/Badge';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';

/** The product is marked as expired when it has ended by `timeMs`. */
export function ProductFacts({ product, timeMs }: { product: TextProduct; timeMs: number }) {
  const { type, summary, areaNames, expires, office, watchProbabilityPercent } = product;
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const hasExpired = isExpired(product, timeMs);
  return (
    <Section>
      {type === 'discussion' && summary !== '' && (
        <ListRow
          icon={BinocularsIcon}
          title={summary}
          subtitle={
            watchProbabilityPercent === null ? undefined : `${watchProbabilityPercent}% chance of a watch`
          }
        />
      )}
      <ListRow
        icon={areaNames ? MapPinIcon : BuildingsIcon}
        title={areaNames || office}
        subtitle={areaNames ? office : undefined}
      />
      {expires && (
        <ListRow
          icon={ClockIcon}
          title={`Until ${formatTime(expires, timeDisplay, 'dateTime')}`}
          accessory={hasExpired && <Badge label="Expired" tone="caution" />}
        />
      )}
    </Section>
  );
}
