import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { SECOND } from '../../domain/durations.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import useStores from '../hooks/useStores.js';
import { COLORS, COLUMN, RADII, SPACE } from '../styles/theme.js';
import AppText from './AppText.js';
import TextLink from './TextLink.js';

const BELOW_HEADER = 108;

const Bubble = ({ text, action }) => {
  const { toasts } = useStores();
  useAnnouncement(text);

  const act = () => {
    toasts.getState().dismiss();
    action.run();
  };

  return (
    <View style={COLUMN}>
      <View role="status" style={styles.bubble}>
        <AppText tone="text" style={styles.text}>{text}</AppText>
        {action && <TextLink label={action.label} onPress={act} />}
      </View>
    </View>
  );
};

// The library only slides a toast off the screen, where a screen reader would still find it.
const LAYOUTS = { plain: ({ isVisible, props }) => isVisible && <Bubble {...props} /> };

// Shows the latest toast. It goes `high` where the bottom of the screen is busy.
const ToastHost = ({ high }) => {
  const { toasts } = useStores();
  const toast = useStore(toasts, (state) => state.latest);
  const dismiss = useStore(toasts, (state) => state.dismiss);
  const { top, bottom } = useSafeAreaInsets();
  const position = useKeyboardState((state) => state.isVisible) || high ? 'top' : 'bottom';

  useEffect(() => {
    if (toast) {
      Toast.show({ type: 'plain', props: toast, position, visibilityTime: (toast.action ? 8 : 4) * SECOND });
    } else {
      Toast.hide();
    }
  }, [toast, position]);

  return (
    <Toast config={LAYOUTS} topOffset={top + BELOW_HEADER} bottomOffset={bottom + SPACE.gutter} onHide={dismiss} />
  );
};

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADII.field,
    backgroundColor: COLORS.top,
  },
  text: { flex: 1, paddingVertical: 14 },
});

export default ToastHost;
