import { useRef, useState } from 'react';

// Runs one request at a time and keeps how it went. `run` resolves to whether it succeeded.
const useRequest = () => {
  const [state, setState] = useState({ busy: false, failure: null });
  const running = useRef(false);

  const run = async (request) => {
    if (running.current) {
      return false;
    }
    running.current = true;
    setState({ busy: true, failure: null });
    const failure = await request().then(() => null, (error) => error);
    running.current = false;
    setState({ busy: false, failure });
    return !failure;
  };

  const forgetFailure = () => setState((before) => ({ ...before, failure: null }));

  return { ...state, run, forgetFailure };
};

export default useRequest;
