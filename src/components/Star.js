import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { STAR_OUTLINE } from '../styles/stars.js';
import { COLORS } from '../styles/theme.js';
import Halo from './Halo.js';

const Star = ({ size, color = COLORS.accent, bright = false, style }) => (
  <View aria-hidden style={style}>
    {bright && <Halo color={color} strength={0.4} style={{ inset: -size / 2 }} />}
    <Svg width={size} height={size} viewBox="-12 -12.8 24 24">
      <Polygon points={STAR_OUTLINE} fill={color} stroke={color} strokeWidth={3} strokeLinejoin="round" />
    </Svg>
  </View>
);

export default Star;
