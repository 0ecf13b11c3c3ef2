import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useFieldStyles } from './field';
import { Text } from './text';
import { useColors, useScheme } from './theme';
import { Touchable } from './touchable';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-03-12` or `09:30`: a reading of a wall clock, in no zone. */
  value: string;
  onChange: (value: string) => void;
}

/** The platform's own picker. It works in UTC, so that the phone's zone cannot shift the reading. */
export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const scheme = useScheme();
  const moment = new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
  const picker = {
    mode,
    value: moment,
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, picked: Date) => {
      const text = picked.toISOString();
      onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
    },
  };
  if (Platform.OS === 'ios') {
    return (
      <View style={styles.box}>
        <DateTimePicker
          {...picker}
          aria-label={label}
          display="compact"
          accentColor={colors.accent}
          themeVariant={scheme}
        />
      </View>
    );
  }
  const shown = moment.toLocaleString(undefined, {
    timeZone: 'UTC',
    ...(mode === 'date' ? { dateStyle: 'medium' } : { timeStyle: 'short' }),
  });
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[styles.box, styles.padded]}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}
