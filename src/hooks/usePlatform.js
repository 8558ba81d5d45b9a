import { createContext, use } from 'react';

export const PlatformContext = createContext(null);

// What the entry handed in for the things only a phone has.
const usePlatform = () => use(PlatformContext);

export default usePlatform;
