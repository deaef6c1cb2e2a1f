import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ToolsSheet } from '@/ui/menu/ToolsSheet';

import { renderScreen } from '../../support/renderScreen';

test('a locked tool opens Store at its tier', async () => {
  await renderScreen(<ToolsSheet />);
  fireEvent.press(screen.getByText('Soundings'));
  expect(router.push).toHaveBeenCalledWith({ pathname: '/store', params: { tier: 2 } });
});
