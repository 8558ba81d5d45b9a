import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { TIMING } from '../styles/theme.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const AT_REST = {
  opacity: 1,
  transform: [{ scale: 1 }],
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: TIMING.press,
};
const SHRUNK = { transform: [{ scale: 0.96 }] };
const FADED = { opacity: 0.6 };

// Anything that can be tapped. It shrinks while held, or fades if it is `wide` or the phone asks for less motion.
const Touchable = ({ role = 'button', wide = false, style, ...props }) => {
  const [held, setHeld] = useState(false);
  const feedback = useReducedMotion() || wide ? FADED : SHRUNK;

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[AT_REST, style, held && feedback]}
      {...props}
    />
  );
};

export default Touchable;
