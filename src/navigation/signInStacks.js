import { useStore } from 'zustand';
import useStores from '../hooks/useStores.js';
import ArticleScreen from '../screens/articles/ArticleScreen.js';
import BirthDateScreen from '../screens/signIn/BirthDateScreen.js';
import CodeScreen from '../screens/signIn/CodeScreen.js';
import ConfirmAddressScreen from '../screens/signIn/ConfirmAddressScreen.js';
import HandleScreen from '../screens/signIn/HandleScreen.js';
import PasswordScreen from '../screens/signIn/PasswordScreen.js';
import WelcomeScreen from '../screens/signIn/WelcomeScreen.js';
import Stack from './Stack.js';

const SIGNED_OUT = { Welcome: WelcomeScreen, Password: PasswordScreen, Code: CodeScreen, Article: ArticleScreen };
const UNCONFIRMED = { ConfirmAddress: ConfirmAddressScreen };
const CONFIRMED = { BirthDate: BirthDateScreen, Handle: HandleScreen, Article: ArticleScreen };

export const SignedOutStack = () => <Stack screens={SIGNED_OUT} />;

export const JoiningStack = () => {
  const confirmed = useStore(useStores().session, (state) => state.user?.emailVerified);
  return <Stack screens={confirmed ? CONFIRMED : UNCONFIRMED} />;
};
