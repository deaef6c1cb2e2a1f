import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { TornadoIcon } from 'phosphor-react-native/src/icons/Tornado';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import { NOTABLE_EVENTS } from '@/core/archive/events';
import { formatTime } from '@/core/time';
import { openNotableEvent } from '@/state/archive/actions';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { returnToMap } from '../primitives/Sheet';

const EVENT_ICONS = { tornado: TornadoIcon, hurricane: HurricaneIcon, wind: WindIcon };

export function NotableEvents() {
  const dispatch = useAppDispatch();
  const timeDisplay = useAppSelector(selectTimeDisplay);
  return (
    <Section
      title="Notable events"
      footer="The archive has 30 years of US base products, 6 years of the other US products, and 30 days of radars outside the US."
    >
      {NOTABLE_EVENTS.map((event) => (
        <ListRow
          key={event.time}
          title={event.name}
          subtitle={`${formatTime(event.time, timeDisplay, 'full')} · ${event.siteId}`}
          icon={EVENT_ICONS[event.kind]}
          onPress={() => {
            dispatch(openNotableEvent(event));
            returnToMap();
          }}
        />
      ))}
    </Section>
  );
}
