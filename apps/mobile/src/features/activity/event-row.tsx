import type { ActivityEvent } from '@smart-lock/api';
import { describeEvent, type EventWording } from '@smart-lock/app-core';
import Info from 'lucide-react-native/icons/info';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhone } from '../../lib/use-phone';
import { describeTime } from '../../lib/words';
import { Column, Icon, makeStyles, space, Text, type IconShape, type Tone } from '../../ui';

const MARKS: Record<EventWording['tone'], { shape: IconShape; tone: Tone }> = {
  locked: { shape: LockIcon, tone: 'accent' },
  unlocked: { shape: LockOpen, tone: 'open' },
  warning: { shape: TriangleAlert, tone: 'danger' },
  neutral: { shape: Info, tone: 'inkSoft' },
};

interface EventRowProps {
  event: ActivityEvent;
  timezone: string;
  /** The door's name, in a feed of several doors. */
  place?: string;
}

export function EventRow({ event, timezone, place }: EventRowProps): ReactElement {
  const styles = useStyles();
  const userId = usePhone((state) => state.user?.id);
  const { title, method, tone } = describeEvent(event, userId);
  return (
    <View accessible testID="event" style={styles.row}>
      <Text variant="mono" style={styles.fixed}>
        {describeTime(Date.parse(event.occurredAt), timezone)}
      </Text>
      <Icon {...MARKS[tone]} />
      <Column gap="none" grow>
        <Text>{title}</Text>
        {place !== undefined && <Text variant="small">{place}</Text>}
      </Column>
      <Text variant="small" style={styles.fixed}>
        {method}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  fixed: { flexShrink: 0 },
}));
