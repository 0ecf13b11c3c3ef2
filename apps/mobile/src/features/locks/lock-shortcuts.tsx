import { can, type Ability } from '@smart-lock/access';
import type { Lock } from '@smart-lock/api';
import List from 'lucide-react-native/icons/list';
import Radar from 'lucide-react-native/icons/radar';
import Router from 'lucide-react-native/icons/router';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  makeStyles,
  RADIUS,
  Row,
  Section,
  space,
  Text,
  Touchable,
  useWide,
  type IconShape,
} from '../../ui';

interface Shortcut {
  path: string;
  label: string;
  detail: string;
  icon: IconShape;
  needs: Ability;
}

const SHORTCUTS: Shortcut[] = [
  { path: 'activity', label: 'Activity', detail: 'Who came and went', icon: List, needs: 'use' },
  {
    path: 'sharing',
    label: 'Sharing',
    detail: 'Who has a key, and when',
    icon: Users,
    needs: 'manageGuests',
  },
  { path: 'sense', label: 'Sense', detail: 'Open as you come home', icon: Radar, needs: 'use' },
  { path: 'bridge', label: 'Bridge', detail: 'Control from anywhere', icon: Router, needs: 'use' },
  { path: 'settings', label: 'Settings', detail: 'Name, auto-relock and more', icon: Settings, needs: 'use' },
];

export function LockShortcuts({ lock }: { lock: Lock }): ReactElement {
  const styles = useStyles();
  const shortcuts = SHORTCUTS.filter(({ needs }) => can(lock.role, needs));
  if (useWide()) {
    return (
      <Section title="This lock" gap="none">
        {shortcuts.map(({ path, label, detail, icon }) => (
          <Row key={path} icon={icon} title={label} detail={detail} href={`/locks/${lock.id}/${path}`} />
        ))}
      </Section>
    );
  }
  return (
    <View style={styles.strip}>
      {shortcuts.map(({ path, label, icon }) => (
        <Touchable key={path} aria-label={label} href={`/locks/${lock.id}/${path}`} style={styles.tile}>
          <Icon shape={icon} size={22} />
          <Text variant="small" tone="ink" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: 1 },
  tile: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    gap: space.xs,
    marginLeft: -1,
    marginTop: -1,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 13 },
}));
