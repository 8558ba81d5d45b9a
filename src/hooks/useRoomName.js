import { episodeCode } from '../../domain/episodes.js';
import { dotted } from '../utils/wording.js';
import useShow from './useShow.js';

// "Harbour Lights · S2E4", or as much of it as the phone knows yet, with the episode itself.
const useRoomName = ({ showId, episodeId }) => {
  const { show, episodes } = useShow(showId);
  const episode = episodes?.find(({ id }) => id === episodeId);
  return { name: dotted(show?.title, episode && episodeCode(episode)), episode };
};

export default useRoomName;
