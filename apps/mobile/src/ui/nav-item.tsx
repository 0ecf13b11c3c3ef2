import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, space, TARGET } from './theme';
import { Touchable } from './touchable';

interface NavItemProps {
  label: string;
  href: string;
  icon?: IconShape;
  start?: ReactNode;
  /** Current on this path alone, and not on the paths below it. */
  exact?: boolean;
}

/** One destination in the sidebar. */
export function NavItem({ label, href, icon, start, exact }: NavItemProps): ReactElement {
  const styles = useStyles();
  const path = usePathname();
  const isCurrent = path === href || (!exact && path.startsWith(`${href}/`));
  const tone = isCurrent ? 'accent' : 'ink';
  return (
    <Touchable
      aria-label={label}
      {...(isCurrent && { 'aria-current': 'page' })}
      href={href}
      style={[styles.item, isCurrent && styles.current]}
    >
      {icon ? <Icon shape={icon} tone={tone} /> : start}
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
  },
  current: { backgroundColor: colors.wash },
}));
