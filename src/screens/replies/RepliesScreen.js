import { useEffect } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import Waiting from '../../components/Waiting.js';
import useNow from '../../hooks/useNow.js';
import useStores from '../../hooks/useStores.js';
import ReplyCard from './ReplyCard.js';

const NO_REPLIES = (
  <EmptyState icon="reply-outline" title="No replies yet" text="Answers to your messages show here." />
);

const RepliesScreen = () => {
  const { replies: store } = useStores();
  const replies = useStore(store, (state) => state.replies);
  const settled = useStore(store, (state) => state.listed && !state.lookingUp);
  const failure = useStore(store, (state) => state.failure);
  const listLatest = useStore(store, (state) => state.listLatest);
  const now = useNow();

  useEffect(() => {
    listLatest();
    return () => store.getState().listUnread();
  }, [store, listLatest]);

  return (
    <Screen title="Replies">
      {replies.length > 0 && <OfflineBanner text="Offline. Newer replies may be missing." />}
      <FlatList
        data={replies}
        keyExtractor={({ notice }) => notice.id}
        renderItem={({ item }) => <ReplyCard {...item} now={now} />}
        ListEmptyComponent={settled ? NO_REPLIES : <Waiting what="replies" failure={failure} onRetry={listLatest} />}
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
};

export default RepliesScreen;
