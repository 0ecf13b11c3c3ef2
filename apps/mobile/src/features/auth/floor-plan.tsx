import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fonts, useColors } from '../../ui';

const OUTER_WALLS = 'M150 250H30V160M30 100V30H80M160 30H270M370 30H410V110M410 170V250H206';
const INNER_WALLS = 'M230 30V96M230 136V150H262M302 150H410M130 250V176M30 176H74M110 176H132';
const WINDOWS = 'M80 27H160M80 33H160M270 27H370M270 33H370M27 100V160M33 100V160M407 110V170M413 110V170';
const INNER_LEAVES = 'M230 136H270M262 150V190M110 176V212';
const INNER_ARCS = 'M230 96A40 40 0 0 1 270 136M302 150A40 40 0 0 1 262 190M74 176A36 36 0 0 0 110 212';
const FURNITURE =
  'M338 52H404V122H338ZM388 58V84H399V58ZM388 90V116H399V90ZM378 52V122M46 74H70V150H46ZM54 74V150M54 112H70' +
  'M312 244V222H382V156H404V244ZM38 184H64V242H38Z';
const DIMENSION = 'M30 276H410M30 270V282M150 270V282M206 270V282M410 270V282';
const ROOMS = [
  { name: 'LIVING', x: 150, y: 66 },
  { name: 'BED', x: 284, y: 76 },
  { name: 'KITCHEN', x: 330, y: 206 },
];

/** A small flat whose front door is the one thing drawn in colour. */
export function FloorPlan({ height }: { height: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: '100%', height }}>
      <Svg width="100%" height="100%" viewBox="16 16 408 274" fill="none">
        <G stroke={colors.outline} strokeWidth={0.8}>
          <Path d={FURNITURE} />
          <Circle cx={112} cy={112} r={18} />
          <Circle cx={393} cy={180} r={5} />
          <Circle cx={393} cy={196} r={5} />
          <Path d={INNER_ARCS} strokeDasharray={[3, 3]} />
          <Path d={DIMENSION} />
        </G>
        <G stroke={colors.ink}>
          <Path d={OUTER_WALLS} strokeWidth={8} />
          <Path d={INNER_WALLS} strokeWidth={4} />
          <Path d={`${WINDOWS}${INNER_LEAVES}`} strokeWidth={1.2} />
        </G>
        <G stroke={colors.accent} strokeWidth={1.4}>
          <Path d="M206 250A56 56 0 0 0 150 194V250" strokeDasharray={[4, 3]} />
          <Rect x={150} y={247} width={54} height={6} fill={colors.surface} />
          <Rect x={190} y={248.5} width={22} height={3} fill={colors.accent} />
          <Path d="M150 276H206M150 270V282M206 270V282" />
        </G>
        {ROOMS.map(({ name, x, y }) => (
          <Text
            key={name}
            x={x}
            y={y}
            fill={colors.inkSoft}
            fontFamily={fonts.mono}
            fontSize={8}
            letterSpacing={1}
            textAnchor="middle"
          >
            {name}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
