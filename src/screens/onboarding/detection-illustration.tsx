import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createThemedStyles, radii, useTheme } from '../../components/theme';

const WIDTH = 350;
const HEIGHT = 136;
const ROAD_Y = 108;
const CAR_X = 182;
const SIGNAL_RADII = [54, 76, 98];

function Buildings() {
  const { colors } = useTheme();
  return (
    <>
      <G fill={colors.onHeroSecondary} opacity={0.32}>
        <Path d="M24 108V80l22-19 22 19v28z" />
        <Circle cx={84} cy={86} r={9} />
        <Rect x={83} y={95} width={2} height={13} />
        <Path d="M278 108V46a4 4 0 0 1 4-4h22a4 4 0 0 1 4 4v26h16a4 4 0 0 1 4 4v32z" />
      </G>
      <Rect x={40} y={88} width={12} height={20} rx={2} fill={colors.hero} />
      <Path
        d="M286 54h4m6 0h4M286 66h4m6 0h4M286 78h4m6 0h4M286 90h4m6 0h4M314 84h6M314 96h6"
        stroke={colors.hero}
        strokeWidth={5}
      />
    </>
  );
}

/** The origin is on the road, below the middle of the car. */
function Car() {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${CAR_X} ${ROAD_Y})`}>
      <Path
        d="M-42-9a4 4 0 0 1-4-4v-11l8-17a8 8 0 0 1 7-4h34a10 10 0 0 1 7 3l14 14 15 3a9 9 0 0 1 7 9v3a4 4 0 0 1-4 4z"
        fill={colors.highlight}
      />
      <Path d="M-37-28l5-11h19v11zM-9-28v-11h12l11 11z" fill={colors.hero} />
      <Circle cx={-22} cy={-32} r={3.5} fill={colors.onHero} />
      <Circle cx={-1} cy={-32} r={3.5} fill={colors.onHero} />
      {[-26, 26].map((wheelX) => (
        <G key={wheelX}>
          <Circle cx={wheelX} cy={-9} r={11} fill={colors.hero} />
          <Circle cx={wheelX} cy={-8} r={6} fill="none" stroke={colors.onHero} strokeWidth={4} />
        </G>
      ))}
    </G>
  );
}

/** A car between home and work, with the driven part of the road marked. */
export function DetectionIllustration() {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {SIGNAL_RADII.map((radius) => (
          <Path
            key={radius}
            d={`M${CAR_X - radius} ${ROAD_Y}a${radius} ${radius} 0 0 1 ${2 * radius} 0z`}
            fill={colors.highlight}
            opacity={0.06}
          />
        ))}
        <Buildings />
        <G strokeWidth={3} strokeLinecap="round">
          <Path d="M46 119H304" stroke={colors.onHeroSecondary} strokeDasharray="0.1 8" />
          <Path d={`M46 119H${CAR_X}`} stroke={colors.highlight} />
        </G>
        <Circle cx={46} cy={119} r={4.5} fill={colors.highlight} />
        <Circle cx={304} cy={119} r={4.5} fill={colors.onHeroSecondary} />
        <Car />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
}));
