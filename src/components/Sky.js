import { StyleSheet, View } from 'react-native';
import Star from './Star.js';

// Faint stars, each at its own place in the box that `style` places. The one with `brightId` shines.
const Sky = ({ stars, brightId, style }) => (
  <View aria-hidden style={[styles.sky, style]}>
    {stars.map(({ id, x, y, weight, color }) => {
      const bright = id === brightId;
      const place = { left: `${x * 100}%`, top: `${y * 100}%`, opacity: bright ? 1 : 0.3 + weight * 0.45 };
      const size = bright ? 15 : 6 + Math.round(weight * 6);
      return <Star key={id} size={size} color={color} bright={bright} style={[styles.star, place]} />;
    })}
  </View>
);

const styles = StyleSheet.create({
  sky: { position: 'absolute', pointerEvents: 'none' },
  star: { position: 'absolute' },
});

export default Sky;
