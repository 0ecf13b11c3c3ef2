import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { RADIUS, space, useColors, type Tone } from './theme';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}

/** A stamped word: a status or a role. */
export function Tag({ label, tone = 'inkSoft', icon }: TagProps): ReactElement {
  const borderColor = useColors()[tone];
  return (
    <View style={[styles.tag, { borderColor }]}>
      {icon && <Icon shape={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A small reading with its icon: a battery level, a connection, an age. */
export function Fact({
  label,
  spokenLabel,
  tone = 'inkSoft',
  icon,
}: TagProps & { spokenLabel?: string }): ReactElement {
  return (
    <Inline
      gap="xs"
      style={styles.fact}
      {...(spokenLabel && { role: 'img', accessible: true, 'aria-label': spokenLabel })}
    >
      {icon && <Icon shape={icon} tone={tone} size={16} />}
      <Text variant="mono" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  fact: { maxWidth: '100%' },
});
