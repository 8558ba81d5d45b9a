import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { episodeCode, hasSeenFurther } from '../../../domain/episodes.js';
import { cleanText, isPostable, MAX_MESSAGE_LENGTH } from '../../../domain/messages.js';
import AppText from '../../components/AppText.js';
import Input from '../../components/Input.js';
import Note from '../../components/Note.js';
import RoundButton from '../../components/RoundButton.js';
import useShow from '../../hooks/useShow.js';
import { isRetry } from '../../stores/rooms/createComposer.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import ReplyingTo from './ReplyingTo.js';
import RetryLine from './RetryLine.js';
import useCanPost from './useCanPost.js';

const COUNTS_FROM = MAX_MESSAGE_LENGTH - 100;

const Composer = ({ room, episode }) => {
  const { episodes, tracked } = useShow(room.showId);
  const { canPost, suspension } = useCanPost();
  const draft = useStore(room.composer, (state) => state.draft);
  const write = useStore(room.composer, (state) => state.write);
  const input = useRef(null);

  const code = episode ? episodeCode(episode) : 'this episode';
  const ahead = useMemo(
    () => hasSeenFurther(episodes ?? [], tracked.watched, room.episodeId),
    [episodes, tracked, room],
  );
  const text = cleanText(draft.text);
  const ready = canPost && isPostable(text);

  useEffect(() => {
    if (draft.replyToId) {
      input.current?.focus();
    }
  }, [draft.replyToId]);

  const send = () => {
    room.timeline.getState().goToNewest();
    room.composer.getState().send();
  };

  return (
    <View style={styles.composer}>
      {suspension && <Note role="status" icon="pause-circle-outline" tone="danger" text={suspension} />}
      {ahead && !suspension && <Note icon="eye-outline" text={`You've seen further. No hints past ${code}.`} />}
      {draft.replyToId && <ReplyingTo room={room} messageId={draft.replyToId} />}
      {isRetry(draft) && !suspension && <RetryLine text={draft.failed.failure} onRetry={send} />}
      {text.length >= COUNTS_FROM && (
        <AppText variant="detail" tone={isPostable(text) ? 'muted' : 'danger'} style={styles.counter}>
          {`${isPostable(text) ? '' : 'Too long: '}${text.length} / ${MAX_MESSAGE_LENGTH}`}
        </AppText>
      )}
      <View style={styles.line}>
        <Input
          ref={input}
          multiline
          aria-label="Message"
          aria-disabled={!canPost}
          placeholder={`Say something about ${code}`}
          readOnly={!canPost}
          value={draft.text}
          onChangeText={write}
          style={[styles.box, !canPost && styles.disabled]}
          inputStyle={styles.input}
        />
        <RoundButton
          icon="arrow-up"
          label="Send"
          tone={ready ? 'onAccent' : 'muted'}
          surface={ready ? 'accent' : 'raised'}
          disabled={!ready}
          onPress={send}
          style={styles.send}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  composer: { ...COLUMN, gap: 8, paddingTop: 8, paddingBottom: 12 },
  counter: { textAlign: 'right' },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  box: { flex: 1, borderRadius: SPACE.control / 2 },
  disabled: { opacity: 0.5 },
  input: { maxHeight: 130, paddingTop: 12 },
  send: { width: SPACE.control, height: SPACE.control },
});

export default memo(Composer);
