import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/CrashBoundary.js';
import { PlatformContext } from './src/hooks/usePlatform.js';
import RootStack from './src/navigation/RootStack.js';
import createAppStores from './src/stores/createAppStores.js';
import { PAPER_THEME } from './src/styles/libraryThemes.js';
import { COLORS } from './src/styles/theme.js';

const App = ({ firebase, platform }) => {
  const [stores, setStores] = useState(null);

  useEffect(() => {
    const app = createAppStores({ firebase, platform });
    setStores(app.stores);
    return app.close;
  }, [firebase, platform]);

  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={PAPER_THEME}>
            <PlatformContext value={platform}>
              {stores && (
                <CrashBoundary onCrash={stores.crashes.getState().report}>
                  <RootStack appStores={stores} />
                </CrashBoundary>
              )}
            </PlatformContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: COLORS.page },
});

export default App;
