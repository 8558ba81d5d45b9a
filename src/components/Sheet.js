import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, COLUMN, RADII, SPACE, TIMING } from '../styles/theme.js';
import AppText from './AppText.js';
import { CountSheetsContext } from './SheetHost.js';

const SLIDE = { duration: TIMING.layout };

const Backdrop = ({ style, ...props }) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
    accessibilityLabel="Close"
    style={[style, styles.scrim]}
  />
);

// The library's own versions of these two announce themselves as sliders.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;
const Grip = () => <View style={styles.grip} />;

// Slides up when it is mounted and away when it is unmounted. `onClose` is the viewer dismissing it.
const Sheet = ({ title, onClose, children }) => {
  const sheet = useRef(null);
  const { top, bottom } = useSafeAreaInsets();
  const countSheets = use(CountSheetsContext);

  useEffect(() => {
    countSheets((sheets) => sheets + 1);
    return () => countSheets((sheets) => sheets - 1);
  }, [countSheets]);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current.present();
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current.dismiss();
      return true;
    });
    return () => backButton.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // The library also reports the slide after an unmount, when another sheet may have taken this one's place.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={SLIDE}
      topInset={top + SPACE.section}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={Grip}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: bottom + SPACE.gutter }]}
        >
          <AppText variant="question" role="heading">{title}</AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim },
  ground: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, backgroundColor: COLORS.card },
  grip: { alignSelf: 'center', width: 38, height: 4, margin: 10, borderRadius: 2, backgroundColor: COLORS.top },
  content: { ...COLUMN, gap: SPACE.cards, paddingTop: 6 },
});

export default Sheet;
