import { SECOND } from '../../domain/durations.js';
import withDeadline from '../utils/withDeadline.js';

const REPORT_PATIENCE_MS = 1.5 * SECOND;

// React Native's own handler ends the app on a fatal error, so that waits a moment for `handler`'s promise.
const onUncaughtError = (handler) => {
  const usualHandler = ErrorUtils.getGlobalHandler();
  const report = async (error) => handler(error);

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const reported = Promise.allSettled([withDeadline(report(error), REPORT_PATIENCE_MS)]);
    if (isFatal) {
      await reported;
    }
    usualHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usualHandler);
};

export default onUncaughtError;
