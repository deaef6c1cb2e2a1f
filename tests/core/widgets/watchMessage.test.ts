import type { WidgetSnapshot } from '@/core/widgets/types';
import { encodeWatchMessage, MAX_MESSAGE_LENGTH } from '@/core/widgets/watchMessage';

test('a loop above the size limit loses its oldest frames', () => {
  const image = 'A'.repeat(0.4 * MAX_MESSAGE_LENGTH);
  const frames = ['1', '2', '3', '4'].map((timeText) => ({ image, timeText }));

  const message = encodeWatchMessage({
    locationId: 'home',
    title: 'Home',
    url: '',
    frames,
    overlays: [],
    entries: [],
  });

  expect((JSON.parse(message) as WidgetSnapshot).frames.map(({ timeText }) => timeText)).toEqual(['3', '4']);
});
