import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

const { Navigator, Screen } = createNativeStackNavigator();

// `screens` maps route names to components. Each screen draws its own header.
const Stack = ({ screens }) => {
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(screens).map(([name, component]) => <Screen key={name} name={name} component={component} />)}
    </Navigator>
  );
};

export default Stack;
