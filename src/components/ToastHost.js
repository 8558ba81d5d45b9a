import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SECOND } from '../../domain/durations.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import useStores from '../hooks/useStores.js';
import { COLORS, COLUMN, RADII, SPACE } from '../styles/theme.js';
import AppText from './AppText.js';
import TextLink from './TextLink.js';

const BELOW_HEADER = 108;

// Draws the latest toast. It goes `high` where the bottom of the screen is busy.
const ToastHost = ({ high }) => {
  const { toasts } = useStores();
  const toast = useStore(toasts, (state) => state.latest);
  const dismiss = useStore(toasts, (state) => state.dismiss);
  const insets = useSafeAreaInsets();
  const typing = useKeyboardState((state) => state.isVisible);
  const place = high || typing ? { top: insets.top + BELOW_HEADER } : { bottom: insets.bottom + SPACE.gutter };
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(dismiss, (toast.action ? 8 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  const act = () => {
    dismiss();
    toast.action.run();
  };

  return toast && (
    <View style={[styles.layer, place]}>
      <View role="status" style={styles.toast}>
        <AppText tone="text" style={styles.text}>{toast.text}</AppText>
        {toast.action && <TextLink label={toast.action.label} onPress={act} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { ...COLUMN, position: 'absolute', pointerEvents: 'box-none' },
  toast: {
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
