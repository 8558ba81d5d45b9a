import { useNavigation } from '@react-navigation/native';
import { episodeCode } from '../../../domain/episodes.js';
import useRoomActivity from '../../hooks/useRoomActivity.js';
import useShow from '../../hooks/useShow.js';
import { isUnaired, shortDate } from '../../utils/dates.js';
import { spoken } from '../../utils/wording.js';

// What both kinds of card say and do. `next` and `room` are a button's props, or null where there is no such button.
const useShowCard = ({ showId, onScreen, onNext }) => {
  const navigation = useNavigation();
  const { show, tracked, progress, failure } = useShow(showId);
  const { furthest, next } = progress ?? {};
  const episodeId = furthest && tracked.open.has(furthest.id) ? furthest.id : null;
  const { count, unread } = useRoomActivity(episodeId, onScreen);
  const news = unread > 0 ? `${unread} new` : null;

  return {
    show,
    progress,
    failure,
    place: furthest ? episodeCode(furthest) : 'Not started',
    waiting: tracked.watched.size > tracked.open.size && 'Waiting to sync',
    airs: next && isUnaired(next, Date.now()) && `Airs ${shortDate(next.airDate)}`,
    count,
    news,
    openShow: () => navigation.navigate('Show', { showId }),
    next: next && { label: `Next: ${episodeCode(next)}`, onPress: () => onNext({ showId, episode: next }) },
    room: episodeId && {
      icon: 'message-outline',
      'aria-label': spoken(`Open the ${episodeCode(furthest)} room`, news),
      onPress: () => navigation.navigate('Room', { showId, episodeId }),
    },
  };
};

export default useShowCard;
