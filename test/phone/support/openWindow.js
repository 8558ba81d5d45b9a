import { act, render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { settle } from './fakePhone.js';

// An entry's timers run for as long as the app lives, and would outlast the test.
jest.useFakeTimers({ doNotFake: ['setImmediate'] });
jest.spyOn(AppRegistry, 'registerComponent');

// Draws what an entry registered under the name that both native projects ask for.
const openWindow = async () => {
  const [, provide] = AppRegistry.registerComponent.mock.calls.findLast(([name]) => name === 'Seenroom');
  const Root = provide();
  render(<Root />);
  await act(settle);
};

export default openWindow;
