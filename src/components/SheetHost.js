import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const CountSheetsContext = createContext(null);

// Lets sheets rise over its children, and keeps screen readers out of those for as long as one is up.
const SheetHost = ({ children }) => {
  const [sheets, countSheets] = useState(0);

  return (
    <CountSheetsContext value={countSheets}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={sheets > 0}
          importantForAccessibility={sheets > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.page}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </CountSheetsContext>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
});

export default SheetHost;
