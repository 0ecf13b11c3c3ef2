import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconShape } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { makeStyles, RADIUS, space, useColors } from './theme';

const TONE_ICONS = { inkSoft: Info, open: TriangleAlert, danger: CircleAlert, good: CircleCheck };

export interface BannerProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconShape;
  message: string;
  detail?: string;
  action?: ButtonProps;
}

export function Banner({ tone = 'inkSoft', icon, message, detail, action }: BannerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      style={[styles.banner, { borderColor: tone === 'inkSoft' ? colors.rule : colors[tone] }]}
    >
      <Icon shape={icon ?? TONE_ICONS[tone]} tone={tone} />
      <Column gap="xs" grow align="flex-start">
        <Text variant="label" tone={tone === 'inkSoft' ? 'ink' : tone}>
          {message}
        </Text>
        {detail !== undefined && <Text variant="small">{detail}</Text>}
        {action && <Button size="compact" style={styles.action} {...action} />}
      </Column>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  action: { marginTop: space.xs },
}));
