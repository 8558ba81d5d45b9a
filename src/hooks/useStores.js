import { createContext, use } from 'react';

export const StoresContext = createContext(null);

// The app's stores by name, with those of the current session. Read a value with zustand's `useStore`.
const useStores = () => use(StoresContext);

export default useStores;
