import { SENSE_RADIUS_M } from '@smart-lock/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Drawing, space, useColors } from '../../ui';

const HALF = 72;
const SMALLEST = 26;

/** Home on a site plan, inside the circle whose crossing counts as arriving. */
export function RadiusDrawing({ radiusM, active }: { radiusM: number; active: boolean }): ReactElement {
  const colors = useColors();
  const { min, max } = SENSE_RADIUS_M;
  const radius = SMALLEST + ((radiusM - min) / (max - min)) * (HALF - 2 - SMALLEST);
  const color = active ? colors.accent : colors.outline;
  return (
    <Drawing style={{ padding: space.md }}>
      <View aria-hidden>
        <Svg
          width={4 * HALF}
          height={2 * HALF}
          viewBox={`${-2 * HALF} ${-HALF} ${4 * HALF} ${2 * HALF}`}
          fill="none"
          strokeWidth={1.5}
        >
          <Path d="M-144 22H144M-144 36H144M-40 -72V22M-54 -72V22M84 36V72M98 36V72" stroke={colors.rule} />
          <Circle r={radius} fill={color} fillOpacity={0.08} stroke={color} strokeDasharray={[5, 5]} />
          <Path d={`M11 0H${radius}M${radius} -5V5`} stroke={color} />
          <Path d="M-3 10H-10V-10H10V10H3" stroke={colors.ink} strokeWidth={3} />
        </Svg>
      </View>
    </Drawing>
  );
}
