import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const ENDS = { across: { x2: '1', y2: '0' }, slanted: { x2: '0.5', y2: '1' } };

// Fills its parent, behind the parent's other children.
const Gradient = ({ from, to, direction = 'across', radius = 0 }) => {
  const id = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" {...ENDS[direction]}>
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});

export default Gradient;
