import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import countOf from '../../domain/countOf.js';
import { episodeCode, episodesUpTo } from '../../domain/episodes.js';
import useShow from '../hooks/useShow.js';
import useStores from '../hooks/useStores.js';
import { SPACE } from '../styles/theme.js';
import { isUnaired, longDate } from '../utils/dates.js';
import { dotted } from '../utils/wording.js';
import AppText from './AppText.js';
import Button from './Button.js';
import PillButton from './PillButton.js';
import Sheet from './Sheet.js';

const airing = (episode) => (
  episode.airDate && `${isUnaired(episode, Date.now()) ? 'Airs' : 'Aired'} ${longDate(episode.airDate)}`
);

const MarkSheet = ({ showId, episode, onMarked, onClose }) => {
  const { tracker, toasts } = useStores();
  const { episodes, tracked } = useShow(showId);
  const [titleShown, setTitleShown] = useState(false);

  const code = episodeCode(episode);
  const upToHere = episodesUpTo(episodes, episode).map(({ id }) => id);
  const skipped = upToHere.filter((id) => id !== episode.id && !tracked.watched.has(id)).length;
  const withEarlier = countOf(skipped + 1, 'episode');

  const mark = (episodeIds, what) => {
    const undo = tracker.getState().mark(showId, episodeIds);
    if (undo) {
      toasts.getState().show(`${what} marked watched`, { label: 'Undo', run: undo });
    }
    onClose();
    onMarked?.();
  };
  const markAlone = () => mark([episode.id], code);

  return (
    <Sheet title={`Mark ${code} watched? Its room opens.`} onClose={onClose}>
      {skipped > 0 && (
        <AppText>
          {`You haven't marked ${countOf(skipped, 'earlier episode')}. `}
          {`People in this room may talk about ${skipped === 1 ? 'it' : 'them'}.`}
        </AppText>
      )}
      <View style={styles.about}>
        <AppText variant="detail" style={styles.facts}>
          {dotted(titleShown ? episode.title : 'Title hidden', airing(episode))}
        </AppText>
        {!titleShown && <PillButton label="Reveal title" large={false} onPress={() => setTitleShown(true)} />}
      </View>
      {skipped > 0 ? (
        <>
          <Button label={`This and earlier (${withEarlier})`} onPress={() => mark(upToHere, withEarlier)} />
          <Button kind="secondary" label="Only this episode" onPress={markAlone} />
        </>
      ) : <Button label="Mark watched" onPress={markAlone} />}
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  about: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SPACE.touch },
  facts: { flex: 1 },
});

export default MarkSheet;
