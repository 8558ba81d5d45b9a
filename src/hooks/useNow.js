import { useEffect, useState } from 'react';
import { MINUTE } from '../../domain/durations.js';

// The time, to the minute. It also moves on at `deadline`, so a pause or a suspension ends on screen by itself.
const useNow = (deadline = null) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const next = Math.min(now + MINUTE, deadline > now ? deadline : Infinity);
    const timer = setTimeout(() => setNow(Math.max(Date.now(), next)), next - Date.now());
    return () => clearTimeout(timer);
  }, [now, deadline]);

  return now;
};

export default useNow;
