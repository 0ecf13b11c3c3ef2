import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { makeStyles, RADIUS, space, useColors } from './theme';

const CELL = 24;

/** Drafting paper, for a drawing to stand on. */
export function Drawing({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const id = useId();
  return (
    <View {...props} style={[styles.paper, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={id} width={CELL} height={CELL} patternUnits="userSpaceOnUse">
              <Path d={`M0 ${CELL - 0.5}H${CELL}M${CELL - 0.5} 0V${CELL}`} stroke={colors.grid} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
  },
}));
