import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isPaused, pauseEnd, PAUSES, UNTIL_RESUMED } from '../../../domain/settings.js';
import AppText from '../../components/AppText.js';
import Choices from '../../components/Choices.js';
import Row from '../../components/Row.js';
import TextLink from '../../components/TextLink.js';
import useNow from '../../hooks/useNow.js';
import useStores from '../../hooks/useStores.js';
import { dayAndTime } from '../../utils/dates.js';

const OPTIONS = PAUSES.map(({ length, label }) => [length, label]);

const PauseControl = () => {
  const { settings } = useStores();
  const pauseUntil = useStore(settings, (state) => state.values.pauseUntil);
  const pause = useStore(settings, (state) => state.pause);
  const resume = useStore(settings, (state) => state.resume);
  const now = useNow(pauseUntil);

  const paused = isPaused({ pauseUntil }, now);
  // Only the end of a pause is stored, so the lit choice is the shortest that covers what is left of it.
  const chosen = paused && PAUSES.find(({ length }) => pauseEnd(length, Date.now()) >= pauseUntil)?.length;

  return (
    <View style={styles.pause}>
      <Row icon="bell-sleep-outline" label="Pause all" />
      <Choices label="Pause all notifications" options={OPTIONS} value={chosen} onChoose={pause} />
      {paused && (
        <View style={styles.status}>
          <AppText variant="detail" role="status" style={styles.until}>
            {`Paused until ${pauseUntil >= UNTIL_RESUMED ? 'you resume' : dayAndTime(pauseUntil, now)}`}
          </AppText>
          <TextLink label="Resume" onPress={resume} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pause: { paddingBottom: 6 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  until: { flex: 1 },
});

export default PauseControl;
