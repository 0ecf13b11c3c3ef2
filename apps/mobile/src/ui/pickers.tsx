import { DAY_MINUTES, describeMinute } from '@smart-lock/access';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './button';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Column, Inline } from './layout';
import { MomentInput } from './moment-input';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks a calendar date, held as `2027-03-12`. */
export function DatePicker({ value, onChange, ...field }: PickerProps<string>): ReactElement {
  return (
    <Field {...field}>
      <MomentInput mode="date" label={field.label} value={value} onChange={onChange} />
    </Field>
  );
}

interface OptionalDatePickerProps extends PickerProps<string | null> {
  /** What having no date means: "Never", "Right away". */
  emptyLabel: string;
  /** The date that a first press offers. */
  suggestion: string;
}

export function OptionalDatePicker({
  value,
  onChange,
  emptyLabel,
  suggestion,
  ...field
}: OptionalDatePickerProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      {value === null ? (
        <Touchable
          aria-label={`${field.label}: ${emptyLabel}`}
          onPress={() => onChange(suggestion)}
          style={[styles.box, styles.padded]}
        >
          <Text>{emptyLabel}</Text>
          <Icon shape={CalendarPlus} tone="inkSoft" size={18} />
        </Touchable>
      ) : (
        <Inline gap="xs">
          <Column grow>
            <MomentInput mode="date" label={field.label} value={value} onChange={onChange} />
          </Column>
          <IconButton label={`Clear ${field.label}`} icon={X} tone="inkSoft" onPress={() => onChange(null)} />
        </Inline>
      )}
    </Field>
  );
}

/** Picks a time of day, held as minutes after midnight. */
export function TimePicker({ value, onChange, ...field }: PickerProps<number>): ReactElement {
  return (
    <Field {...field}>
      <MomentInput
        mode="time"
        label={field.label}
        value={describeMinute(value % DAY_MINUTES)}
        onChange={(time) => onChange(Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)))}
      />
    </Field>
  );
}
