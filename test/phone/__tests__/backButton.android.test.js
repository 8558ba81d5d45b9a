import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { SECOND } from '../../../domain/durations.js';
import Sheet from '../../../src/components/Sheet.js';
import SheetHost from '../../../src/components/SheetHost.js';

const LAID_OUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } } };

const letAnimationsEnd = () => act(() => jest.advanceTimersByTimeAsync(SECOND));
const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

// A sheet moves only once the system has given its views a handle and a size.
const openSheet = async (onClose) => {
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  render(<Sheet title="Your star" onClose={onClose} />, { wrapper: SheetHost });
  await letAnimationsEnd();
  const measured = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  act(() => {
    measured.forEach(({ props }) => props.onLayout(LAID_OUT));
    screen.UNSAFE_getByType('RCTScrollView').props.onContentSizeChange(390, 200);
  });
  await letAnimationsEnd();
};

test('the back button closes a sheet, and leaves the screen only when there is none', async () => {
  jest.useFakeTimers();
  const leaveScreen = jest.fn(() => true);
  const onClose = jest.fn();
  BackHandler.addEventListener('hardwareBackPress', leaveScreen);
  await openSheet(onClose);
  expect(onClose).not.toHaveBeenCalled();

  pressBack();
  await letAnimationsEnd();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(leaveScreen).not.toHaveBeenCalled();

  screen.unmount();
  pressBack();
  expect(leaveScreen).toHaveBeenCalledTimes(1);
});
