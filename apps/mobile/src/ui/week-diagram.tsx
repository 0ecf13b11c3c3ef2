import { allowedIntervals, ALWAYS, type Interval, type WeeklyWindow } from '@smart-lock/access';
import { DAY_MS, HOUR_MS } from '@smart-lock/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline } from './layout';
import { Text } from './text';
import { makeStyles, space } from './theme';
import { WEEK } from './week';

const MARKED_HOURS = [0, 6, 12, 18, 24];
const LABEL_WIDTH = 40;

const A_SUNDAY = Date.UTC(2023, 0, 1);

const share = (ms: number): `${number}%` => `${(ms / DAY_MS) * 100}%`;

/** From that day's midnight, with what runs over from the night before. */
function stretchesOn(weekday: number, windows: WeeklyWindow[]): Interval[] {
  if (windows.length === 0) return [];
  const midnight = A_SUNDAY + weekday * DAY_MS;
  return allowedIntervals([{ ...ALWAYS, windows }], 'UTC', { start: midnight, end: midnight + DAY_MS }).map(
    ({ start, end }) => ({ start: start - midnight, end: end - midnight }),
  );
}

/** A week with each window drawn as a dimension line. Put the same in words beside it. */
export function WeekDiagram({ windows }: { windows: readonly WeeklyWindow[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.week}>
      {WEEK.map(({ weekday, name }) => (
        <Inline key={weekday} gap="none">
          <Text variant="caption" allowFontScaling={false} style={styles.day}>
            {name.slice(0, 3)}
          </Text>
          <View style={styles.track}>
            {MARKED_HOURS.map((hour) => (
              <View key={hour} style={[styles.hourLine, { left: share(hour * HOUR_MS) }]} />
            ))}
            {stretchesOn(weekday, [...windows]).map(({ start, end }, index) => (
              <View key={index} style={[styles.span, { left: share(start), width: share(end - start) }]}>
                <View style={styles.line} />
              </View>
            ))}
          </View>
        </Inline>
      ))}
      <Inline justify="space-between" style={styles.scale}>
        {MARKED_HOURS.map((hour) => (
          <Text key={hour} variant="caption" allowFontScaling={false}>
            {String(hour).padStart(2, '0')}
          </Text>
        ))}
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  week: { paddingRight: space.sm },
  day: { width: LABEL_WIDTH },
  track: { flex: 1, height: 20 },
  hourLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.rule },
  span: {
    position: 'absolute',
    top: 5,
    height: 10,
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.accent,
  },
  line: { height: 2, backgroundColor: colors.accent },
  scale: { marginTop: space.xs, marginLeft: LABEL_WIDTH - space.sm, marginRight: -space.sm },
}));
