import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../../src/platform/DatePicker.js';

const onPick = jest.fn();
const onClose = jest.fn();

const openAt = (value) => render(<DatePicker open value={value} onPick={onPick} onClose={onClose} />);
const systemPicker = () => screen.UNSAFE_getByType('SystemPicker');

const shownDay = () => {
  const { value, timeZoneName } = systemPicker().props;
  return value.toLocaleDateString('sv', { timeZone: timeZoneName });
};

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 9, 23, 59) }));

test.each([['2000-02-29', '2000-02-29'], [null, '2026-03-09']])('given %s, it opens at %s', (value, day) => {
  openAt(value);

  expect(shownDay()).toBe(day);
});

test.each(['00:00', '23:59'])('the day picked is the day handed on, with the picker at %s in its own zone', (time) => {
  openAt(null);
  expect(systemPicker().props.timeZoneName).toBe('UTC');

  fireEvent(systemPicker(), 'change', { type: 'set' }, new Date(`1994-12-31T${time}Z`));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText('Confirm'));
  }

  expect(onPick.mock.calls).toEqual([['1994-12-31']]);
});

test('cancelling closes it and picks nothing', () => {
  openAt(null);

  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText('Cancel'));
  } else {
    fireEvent(systemPicker(), 'change', { type: 'dismissed' });
  }

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});
