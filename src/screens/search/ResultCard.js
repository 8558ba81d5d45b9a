import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Cover from '../../components/Cover.js';
import Note from '../../components/Note.js';
import PillButton from '../../components/PillButton.js';
import Touchable from '../../components/Touchable.js';
import useStores from '../../hooks/useStores.js';
import { SPACE } from '../../styles/theme.js';
import { dotted, showFacts, spoken } from '../../utils/wording.js';

const ResultCard = ({ show }) => {
  const { tracker } = useStores();
  const navigation = useNavigation();
  const following = useStore(tracker, (state) => state.shows[show.id]?.following);

  const facts = dotted(showFacts(show), show.network);
  const open = () => navigation.navigate('Show', { showId: show.id });
  const follow = () => tracker.getState().follow(show.id);

  return (
    <Card onPress={open} style={styles.card}>
      <Cover show={show} width={48} />
      <Touchable wide aria-label={spoken(show.title, facts)} onPress={open} style={styles.words}>
        <AppText variant="item" numberOfLines={3}>{show.title}</AppText>
        <AppText variant="detail">{facts}</AppText>
      </Touchable>
      {following
        ? <Note icon="check" iconTone="accent" text="Following" style={styles.following} />
        : <PillButton kind="accent" label="Follow" aria-label={`Follow ${show.title}`} onPress={follow} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, justifyContent: 'center', minHeight: SPACE.touch },
  following: { flexDirection: 'column', gap: 0 },
});

export default memo(ResultCard);
