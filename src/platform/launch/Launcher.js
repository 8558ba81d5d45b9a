import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { COLORS } from '../../styles/theme.js';
import LaunchFailure from './LaunchFailure.js';

// Until the launch has ended one way or the other nothing is drawn, and the phone's launch screen shows through.
const Launcher = ({ App, launch }) => {
  const appProps = useStore(launch, (state) => state.appProps);
  const failure = useStore(launch, (state) => state.failure);
  const { retry, startAfresh } = launch.getState();

  if (appProps) {
    return <App {...appProps} />;
  }
  return failure && (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StatusBar barStyle="light-content" />
      <LaunchFailure failure={failure} onRetry={retry} onStartAfresh={startAfresh} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.page },
  content: { flexGrow: 1, paddingVertical: 48 },
});

export default Launcher;
