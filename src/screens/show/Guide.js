import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { episodeCode } from '../../../domain/episodes.js';
import ConfirmSheet from '../../components/ConfirmSheet.js';
import MarkSheet from '../../components/MarkSheet.js';
import useStores from '../../hooks/useStores.js';
import EpisodeList from './EpisodeList.js';
import SeasonPicker from './SeasonPicker.js';
import { currentSeason, listedEpisodes, seasonsOf } from './seasons.js';

const UNMARKING = 'What you posted stays in the room. Its saved copy and any draft leave this phone.';
const UNMARKING_RETIRED = `${UNMARKING} This episode has left the catalogue, so you can't mark it again.`;

// A show's seasons and episodes, and the sheets that mark and unmark them.
const Guide = ({ showId, episodes, tracked, progress }) => {
  const { tracker } = useStores();
  const navigation = useNavigation();
  const listed = useMemo(() => listedEpisodes(episodes, tracked.watched), [episodes, tracked]);
  const seasons = seasonsOf(listed);
  const [chosen, setChosen] = useState(() => currentSeason(progress, seasons));
  const [marking, setMarking] = useState(null);
  const [unmarking, setUnmarking] = useState(null);

  const season = seasons.includes(chosen) ? chosen : currentSeason(progress, seasons);
  const openRoom = useCallback(
    ({ id }) => navigation.navigate('Room', { showId, episodeId: id }),
    [navigation, showId],
  );

  return (
    <>
      <SeasonPicker seasons={seasons} season={season} onChoose={setChosen} />
      <EpisodeList
        key={season}
        showId={showId}
        episodes={listed.filter((episode) => episode.season === season)}
        tracked={tracked}
        progress={progress}
        onOpen={openRoom}
        onMark={setMarking}
        onUnmark={setUnmarking}
      />
      {marking && <MarkSheet showId={showId} episode={marking} onClose={() => setMarking(null)} />}
      {unmarking && (
        <ConfirmSheet
          title={`Unmark ${episodeCode(unmarking)}? Its room closes.`}
          text={unmarking.retired ? UNMARKING_RETIRED : UNMARKING}
          confirmLabel="Unmark"
          onConfirm={() => tracker.getState().unmark(showId, unmarking.id)}
          onClose={() => setUnmarking(null)}
        />
      )}
    </>
  );
};

export default Guide;
