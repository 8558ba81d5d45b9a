import { useEffect, useState } from 'react';

// True once `active` has held for `delay`, so that a short wait shows nothing at all.
const useDelayed = (active, delay) => {
  const [elapsed, setElapsed] = useState(false);

  useEffect(() => {
    const timer = active ? setTimeout(() => setElapsed(true), delay) : undefined;
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [active, delay]);

  return active && elapsed;
};

export default useDelayed;
