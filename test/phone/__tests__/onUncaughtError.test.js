import { SECOND } from '../../../domain/durations.js';
import onUncaughtError from '../../../src/platform/onUncaughtError.js';

const ERROR = new TypeError('Broken.');
const usualHandler = jest.fn();

const reportTaking = (ms) => jest.fn(() => new Promise((resolve) => setTimeout(resolve, ms)));

beforeEach(() => {
  jest.useFakeTimers();
  ErrorUtils.setGlobalHandler(usualHandler);
});

test('a fatal error ends the app as soon as its report has left', async () => {
  const report = reportTaking(200);
  onUncaughtError(report);

  ErrorUtils.reportFatalError(ERROR);
  await jest.advanceTimersByTimeAsync(199);
  expect(report).toHaveBeenCalledWith(ERROR);
  expect(usualHandler).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(usualHandler.mock.calls).toEqual([[ERROR, true]]);
});

test.each([
  ['hangs', reportTaking(60 * SECOND)],
  ['throws', () => JSON.parse('{')],
])('a report that %s does not keep a broken app alive', async (_, report) => {
  onUncaughtError(report);

  ErrorUtils.reportFatalError(ERROR);
  await jest.advanceTimersByTimeAsync(2 * SECOND);

  expect(usualHandler.mock.calls).toEqual([[ERROR, true]]);
});

test('an error that the app survives is reported and passed on at once', () => {
  const report = reportTaking(200);
  onUncaughtError(report);

  ErrorUtils.reportError(ERROR);

  expect(report).toHaveBeenCalledWith(ERROR);
  expect(usualHandler.mock.calls).toEqual([[ERROR, false]]);
});

test('unsubscribing puts the usual handler back', () => {
  const unsubscribe = onUncaughtError(jest.fn());

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(usualHandler);
});
