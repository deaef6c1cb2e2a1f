import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectMapStyle } from '@/state/settings';
import { ColorSchemeContext, useColors } from '@/theme/ThemeContext';

import { useStoreRedirect } from '../store/useStoreRedirect';

/** Routes under these first segments are sheets over the map. Every other route is a pushed page. */
const SHEET_SEGMENTS = ['products', 'layers', 'tools', 'more', 'alerts', 'features', 'tracks'];
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
  contentStyle: { backgroundColor: 'transparent' },
} as const;
const PAGE_OPTIONS = { headerShown: false } as const;
// iOS cannot push onto a modal. Its default there, a card that a downward swipe closes, is smaller than the window.
const PAGE_OVER_SHEET_OPTIONS = { ...PAGE_OPTIONS, presentation: 'fullScreenModal' } as const;

type StackRoute = { key: string; name: string };

const isSheet = (routeName: string) => SHEET_SEGMENTS.includes(routeName.split('/')[0] ?? '');

function getScreenOptions(route: StackRoute, stackRoutes: readonly StackRoute[]) {
  if (isSheet(route.name)) return SHEET_OPTIONS;
  const sheetIndex = stackRoutes.findIndex(({ name }) => isSheet(name));
  const isOverSheet = sheetIndex !== -1 && sheetIndex < stackRoutes.findIndex(({ key }) => key === route.key);
  return isOverSheet ? PAGE_OVER_SHEET_OPTIONS : PAGE_OPTIONS;
}

export function RootStack() {
  const colorScheme = use(ColorSchemeContext);
  const { background } = useColors();
  const mapStyle = useAppSelector(selectMapStyle);
  const routeName = useSegments().join('/');
  const statusBarBackground = routeName === '' || isSheet(routeName) ? mapStyle : colorScheme;
  const theme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  useStoreRedirect();
  useEffect(hideSplashScreen, []);
  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
      <StatusBar style={statusBarBackground === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route, navigation }) => getScreenOptions(route, navigation.getState().routes)}
      />
    </ThemeProvider>
  );
}
