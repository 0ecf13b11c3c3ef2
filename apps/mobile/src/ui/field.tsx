import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconShape } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { CONTROL_HEIGHT, fonts, makeStyles, RADIUS, space, useColors } from './theme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, as in a search box or a filter. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="small">{hint}</Text>
      )}
    </Column>
  );
}

const INPUT_KINDS = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  newPassword: { autoComplete: 'new-password', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  exact: { autoComplete: 'off', autoCapitalize: 'none', autoCorrect: false },
  code: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false },
  number: { inputMode: 'numeric' },
  search: { inputMode: 'search', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Chooses the keypad, autofill and capitals. */
  kind?: keyof typeof INPUT_KINDS;
  icon?: IconShape;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  kind = 'text',
  icon,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[styles.box, !!error && styles.invalid, focused && styles.focused]}>
        {icon && (
          <View style={styles.icon}>
            <Icon shape={icon} tone="inkSoft" size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.inkSoft}
          secureTextEntry={isSecret && !revealed}
          {...INPUT_KINDS[kind]}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, kind === 'code' && styles.code]}
        />
        {isSecret && (
          <IconButton
            label={revealed ? 'Hide characters' : 'Show characters'}
            icon={revealed ? EyeOff : Eye}
            tone="inkSoft"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  padded: { paddingHorizontal: space.md, gap: space.sm, justifyContent: 'space-between' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  code: { fontFamily: fonts.mono, fontSize: 22, letterSpacing: 4 },
}));
