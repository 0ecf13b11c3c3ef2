import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { makeStyles, RADIUS, space, TARGET } from './theme';
import { Touchable } from './touchable';

export interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

function Words({ label, detail, disabled }: Omit<ToggleProps, 'value' | 'onChange'>): ReactElement {
  return (
    <Column gap="none" grow>
      <Text variant="strong" tone={disabled ? 'inkSoft' : 'ink'}>
        {label}
      </Text>
      {detail !== undefined && <Text variant="small">{detail}</Text>}
    </Column>
  );
}

/** A whole row that switches, drawn as a bolt in its channel. */
export function Switch({ value, onChange, ...words }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={words.label}
      accessibilityHint={words.detail}
      aria-checked={value}
      disabled={words.disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, styles.ruled]}
    >
      <Words {...words} />
      <View style={[styles.channel, value && styles.channelOn, words.disabled && styles.off]}>
        <View style={[styles.bolt, value && styles.filled]}>
          {value && <Icon shape={Check} tone="onAccent" size={14} />}
        </View>
      </View>
    </Touchable>
  );
}

export function Checkbox({
  value,
  onChange,
  hideLabel,
  ...words
}: ToggleProps & { hideLabel?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={words.label}
      aria-checked={value}
      disabled={words.disabled}
      onPress={() => onChange(!value)}
      style={hideLabel ? styles.alone : styles.row}
    >
      <View style={[styles.box, value && styles.filled, words.disabled && styles.off]}>
        {value && <Icon shape={Check} tone="onAccent" size={16} />}
      </View>
      {!hideLabel && <Words {...words} />}
    </Touchable>
  );
}

export function Radio({ value, onChange, ...words }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={words.label}
      accessibilityHint={words.detail}
      aria-checked={value}
      disabled={words.disabled}
      onPress={() => onChange(true)}
      style={[styles.row, styles.ruled]}
    >
      <View style={[styles.box, styles.round, value && styles.ringOn, words.disabled && styles.off]}>
        {value && <View style={styles.dot} />}
      </View>
      <Words {...words} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingVertical: space.sm,
  },
  ruled: { minHeight: 56, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  alone: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  channel: {
    width: 50,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    alignItems: 'flex-start',
  },
  channelOn: { alignItems: 'flex-end', borderColor: colors.accent },
  bolt: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.wash,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  round: { borderRadius: 11 },
  ringOn: { borderColor: colors.accent },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.accent },
  off: { borderStyle: 'dashed', opacity: 0.6 },
}));
