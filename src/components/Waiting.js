import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SECOND } from '../../domain/durations.js';
import useDelayed from '../hooks/useDelayed.js';
import useStores from '../hooks/useStores.js';
import { COLORS, RADII, SPACE, TIMING } from '../styles/theme.js';
import EmptyState from './EmptyState.js';

const PATIENCE_MS = 15 * SECOND;
const FADING = [1, 0.7, 0.45, 0.25];

const Attempt = ({ what, failure, onRetry, rowHeight = 94 }) => {
  const { connection } = useStores();
  const connected = useStore(connection, (state) => state.connected);
  const checkLine = useStore(connection, (state) => state.checkLine);
  const noticeable = useDelayed(true, TIMING.placeholderDelay);
  const overdue = useDelayed(connected && !failure, PATIENCE_MS);

  if (!connected || failure || overdue) {
    const retry = () => {
      checkLine();
      onRetry();
    };
    return (
      <EmptyState
        icon={connected ? 'alert-circle-outline' : 'cloud-off-outline'}
        title={connected ? `Couldn't load ${what}` : "You're offline"}
        text={connected ? failure ?? 'This is taking too long.' : `We'll load ${what} once you're connected.`}
        action={{ label: 'Try again', kind: 'secondary', onPress: retry }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={`Loading ${what}`} style={styles.placeholders}>
      {noticeable && FADING.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity, height: rowHeight }]} />
      ))}
    </View>
  );
};

// Stands in for what has not loaded: placeholders, then why it is missing. No wait here lasts for ever.
const Waiting = ({ onRetry, ...props }) => {
  const [attempt, setAttempt] = useState(0);
  const retry = () => {
    setAttempt(attempt + 1);
    onRetry?.();
  };
  return <Attempt key={attempt} onRetry={retry} {...props} />;
};

const styles = StyleSheet.create({
  placeholders: { flexGrow: 1, flexShrink: 1, gap: SPACE.cards, overflow: 'hidden' },
  row: { borderRadius: RADII.card, backgroundColor: COLORS.card },
});

export default Waiting;
