import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import countOf from '../../../domain/countOf.js';
import { episodeCode } from '../../../domain/episodes.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Pill from '../../components/Pill.js';
import Touchable from '../../components/Touchable.js';
import useRoomActivity from '../../hooks/useRoomActivity.js';
import { COLORS, RADII, SPACE } from '../../styles/theme.js';
import { isUnaired, longDate, shortDate } from '../../utils/dates.js';
import { dotted, spoken } from '../../utils/wording.js';

const STATES = {
  open: { icon: 'check', tone: 'accent', ground: COLORS.accentWash, said: 'watched' },
  waiting: { icon: 'clock-outline', tone: 'body', ground: COLORS.raised, said: 'waiting to sync' },
  locked: { icon: 'lock-outline', tone: 'muted', ground: COLORS.sunken, said: 'locked' },
};

const dateOf = (episode, format) => (
  episode.airDate && `${isUnaired(episode, Date.now()) ? 'Airs ' : ''}${format(episode.airDate)}`
);

const EpisodeRow = ({ episode, state, isNext, onScreen, height, onOpen, onMark, onUnmark }) => {
  const { count, unread } = useRoomActivity(state === 'open' ? episode.id : null, onScreen);
  const { icon, tone, ground, said } = STATES[state];
  const locked = state === 'locked';
  const code = episodeCode(episode);
  const title = locked ? 'Title hidden' : episode.title;
  const activity = count !== undefined && spoken(countOf(count, 'message'), unread > 0 && `${unread} new`);

  return (
    <View style={[styles.row, isNext && styles.next, { height }]}>
      <Touchable
        aria-label={locked ? `Mark ${code} watched` : `Unmark ${code}`}
        onPress={() => (locked ? onMark : onUnmark)(episode)}
        style={styles.toggle}
      >
        <View style={[styles.disc, { backgroundColor: ground }]}>
          <Icon name={icon} size={18} tone={tone} />
        </View>
      </Touchable>
      <Touchable
        wide
        aria-label={spoken(code, title, dateOf(episode, longDate), said, activity)}
        onPress={() => (locked ? onMark : onOpen)(episode)}
        style={styles.main}
      >
        <View style={styles.words}>
          <AppText variant="strong" tone={locked && !isNext ? 'muted' : 'text'} numberOfLines={1}>{code}</AppText>
          <AppText variant="detail" numberOfLines={1}>{dotted(title, locked && dateOf(episode, shortDate))}</AppText>
        </View>
        {activity && <Pill icon="message-outline" dot={unread > 0} label={String(count)} />}
        {state === 'waiting' && <Pill label="Waiting" />}
        {isNext && <Pill large kind="accent" label="Mark watched" />}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -10, paddingLeft: 5, paddingRight: 10, borderRadius: RADII.field },
  next: { backgroundColor: COLORS.card },
  toggle: { width: SPACE.touch, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 8, borderRadius: RADII.round },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 7 },
  words: { flex: 1 },
});

export default memo(EpisodeRow);
