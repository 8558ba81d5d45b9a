import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { EMOJI_NAMES, hasText } from '../../../domain/messages.js';
import AppText from '../../components/AppText.js';
import { FINGERS_ONLY } from '../../components/Card.js';
import Note from '../../components/Note.js';
import Pill from '../../components/Pill.js';
import PillButton from '../../components/PillButton.js';
import RoundButton from '../../components/RoundButton.js';
import StarAvatar from '../../components/StarAvatar.js';
import Touchable from '../../components/Touchable.js';
import Veil from '../../components/Veil.js';
import { COLORS, RADII } from '../../styles/theme.js';
import { authorName } from '../../utils/wording.js';
import { removalNote } from './arrangeRows.js';
import MessageHeading from './MessageHeading.js';
import MessageText from './MessageText.js';
import RetryLine from './RetryLine.js';

const QUOTE_REACH = { top: 12, bottom: 12 };

const MessageRow = ({ message, posted, day, marker, veil, quote, tallies, own, selected, actions }) => (
  <View>
    {day && <AppText variant="detail" role="heading" style={styles.divider}>{day}</AppText>}
    {marker && <View style={styles.divider}><Pill kind="accent" label={marker} /></View>}
    <Pressable
      {...FINGERS_ONLY}
      role="article"
      aria-label={`Message from ${authorName(message)}`}
      onPress={() => actions.select(message.id)}
      onLongPress={() => posted && actions.openMenu(message)}
      style={[styles.message, selected && styles.selected]}
    >
      <StarAvatar message={message} bright={own} />
      <View style={styles.body}>
        <MessageHeading message={message} posted={posted} own={own} />
        {quote && hasText(message) && (
          <Touchable
            wide
            aria-label={`In reply to ${quote}`}
            hitSlop={QUOTE_REACH}
            onPress={() => actions.goTo(message.replyToId)}
          >
            <Note icon="reply" text={quote} lines={1} />
          </Touchable>
        )}
        {hasText(message)
          ? <Veil reason={veil}><MessageText text={message.text} /></Veil>
          : <Note icon={message.hidden ? 'shield-outline' : 'eraser'} text={removalNote(message)} />}
        {message.failure && <RetryLine text={message.failure} onRetry={() => actions.retry(message)} />}
        {tallies.length > 0 && (
          <View style={styles.tallies}>
            {tallies.map(({ emoji, count, mine }) => (
              <PillButton
                key={emoji}
                large={false}
                kind={mine ? 'mine' : 'plain'}
                label={`${emoji} ${count}`}
                role="checkbox"
                aria-checked={mine}
                aria-label={`${EMOJI_NAMES[emoji]}, ${count}`}
                onPress={() => actions.react(message, emoji)}
              />
            ))}
          </View>
        )}
      </View>
      {posted && (
        <RoundButton
          icon="dots-horizontal"
          label={`Options for ${authorName(message)}'s message`}
          tone="muted"
          surface="clear"
          onPress={() => actions.openMenu(message)}
          style={styles.menu}
        />
      )}
    </Pressable>
  </View>
);

const looksTheSame = ({ tallies: before, ...oldProps }, { tallies: after, ...newProps }) => (
  shallow(oldProps, newProps)
  && before.length === after.length
  && before.every((tally, index) => shallow(tally, after[index]))
);

const styles = StyleSheet.create({
  divider: { alignSelf: 'center', marginVertical: 6 },
  message: {
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: -10,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  selected: { backgroundColor: COLORS.card },
  body: { flex: 1, gap: 2 },
  tallies: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: -6, marginBottom: -8 },
  menu: { position: 'absolute', top: -3, right: 0 },
});

export default memo(MessageRow, looksTheSame);
