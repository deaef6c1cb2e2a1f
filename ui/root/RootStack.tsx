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

const isSheet = (routeName: string) => SHEET_SEGMENTS.includes(routeName.split('/')[0] ?? '');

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
      <Stack screenOptions={({ route }) => (isSheet(route.name) ? SHEET_OPTIONS : { headerShown: false })} />
    </ThemeProvider>
  );
}
