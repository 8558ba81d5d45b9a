import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import SheetHost from '../components/SheetHost.js';
import ToastHost from '../components/ToastHost.js';
import { StoresContext } from '../hooks/useStores.js';
import LaunchScreen from '../screens/signIn/LaunchScreen.js';
import { NAVIGATION_THEME } from '../styles/libraryThemes.js';
import MemberStack from './MemberStack.js';
import { JoiningStack, SignedOutStack } from './signInStacks.js';

const STACKS = { starting: LaunchScreen, signedOut: SignedOutStack, joining: JoiningStack, member: MemberStack };
const NO_TITLE = { enabled: false };

const Stage = ({ children }) => {
  const [routeName, setRouteName] = useState(null);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={NO_TITLE}
      onStateChange={(state) => setRouteName(state?.routes.at(-1).name)}
    >
      <SheetHost>
        {children}
        <ToastHost high={routeName === 'Room'} />
      </SheetHost>
    </NavigationContainer>
  );
};

// Each stage of a session has screens and stores of its own, and nothing on screen outlives its stage.
const RootStack = ({ appStores }) => {
  const stage = useStore(appStores.session, (state) => state.stage);
  const stageStores = useStore(appStores.session, (state) => state.stores);
  const stores = useMemo(() => ({ ...appStores, ...stageStores }), [appStores, stageStores]);
  const StageStack = STACKS[stage];

  return (
    <StoresContext key={stage} value={stores}>
      <Stage>
        <StageStack />
      </Stage>
    </StoresContext>
  );
};

export default RootStack;
