import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Star from '../../components/Star.js';
import useStores from '../../hooks/useStores.js';

// Shown until it is known who is here. That takes the server only for someone whose profile is not on the phone.
const LaunchScreen = () => {
  const { session, connection } = useStores();
  const signedIn = useStore(session, (state) => state.user !== null);
  const connected = useStore(connection, (state) => state.connected);

  if (signedIn && !connected) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Can't reach Seenroom"
        text="You're signed in, and we'll carry on as soon as there's a connection."
        action={{ label: 'Try again', onPress: connection.getState().checkLine }}
      >
        <Button kind="quiet" label="Sign out" onPress={() => session.getState().signOut()} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Opening Seenroom" style={styles.launch}>
      <Star size={72} bright />
    </View>
  );
};

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default LaunchScreen;
