import type { ReactElement } from 'react';
import { View } from 'react-native';
import Code from 'react-native-qrcode-svg';
import { palettes, space } from './theme';

/** Always dark on light: many cameras cannot read an inverted code. */
export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const { ink, surface } = palettes.light;
  return (
    <View role="img" accessible aria-label={label} style={{ padding: space.lg, backgroundColor: surface }}>
      <Code value={value} size={184} color={ink} backgroundColor={surface} ecl="L" />
    </View>
  );
}
