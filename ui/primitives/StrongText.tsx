import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { FONT_FAMILY } from '@/theme/tokens';

/** Bold words inside a `Text`, whose size, colour and maximum font scale they inherit. */
export function StrongText(props: Pick<TextProps, 'children'>) {
  return <NativeText style={styles.strong} {...props} />;
}

const styles = StyleSheet.create({ strong: { fontFamily: FONT_FAMILY.bold } });
