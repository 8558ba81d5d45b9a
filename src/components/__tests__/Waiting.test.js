import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { StoresContext } from '../../hooks/useStores.js';
import Waiting from '../Waiting.js';

test('a wait that goes on too long ends in a retry, which starts the wait again', () => {
  jest.useFakeTimers();
  const [checkLine, onRetry] = [jest.fn(), jest.fn()];
  const stores = { connection: createStore(() => ({ connected: true, checkLine })) };
  render(<StoresContext value={stores}><Waiting what="this room" onRetry={onRetry} /></StoresContext>);
  expect(screen.getByLabelText('Loading this room')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.getByText("Couldn't load this room")).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Try again'));

  expect(checkLine).toHaveBeenCalledTimes(1);
  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Loading this room')).toBeOnTheScreen();
});
