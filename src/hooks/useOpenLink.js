import { Linking } from 'react-native';
import useStores from './useStores.js';

const useOpenLink = () => {
  const { toasts } = useStores();
  return (url) => Linking.openURL(url).catch(() => toasts.getState().show('No app on this phone can open that.'));
};

export default useOpenLink;
