import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import Card from '../../components/Card.js';
import CatalogueCredit from '../../components/CatalogueCredit.js';
import EmptyState from '../../components/EmptyState.js';
import MarkSheet from '../../components/MarkSheet.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import RoundButton from '../../components/RoundButton.js';
import Row from '../../components/Row.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import Waiting from '../../components/Waiting.js';
import useRowsOnScreen from '../../hooks/useRowsOnScreen.js';
import useStores from '../../hooks/useStores.js';
import orderShows from './orderShows.js';
import ShowCard from './ShowCard.js';

const MyShowsScreen = ({ navigation }) => {
  const { tracker, replies, moderation } = useStores();
  const loaded = useStore(tracker, (state) => state.loaded);
  const showIds = useStore(tracker, useShallow((state) => orderShows(state.shows)));
  const hasUnread = useStore(replies, (state) => state.replies.some(({ notice }) => !notice.read));
  const isModerator = useStore(moderation, (state) => state.isModerator);
  const [onScreen, reportRows] = useRowsOnScreen();
  const [marking, setMarking] = useState(null);

  const go = (route) => () => navigation.navigate(route);

  const actions = (
    <View style={styles.actions}>
      <RoundButton icon="magnify" label="Search" onPress={go('Search')} />
      <RoundButton
        icon="reply-outline"
        label={hasUnread ? 'Replies, unread' : 'Replies'}
        dot={hasUnread}
        onPress={go('Replies')}
      />
      <RoundButton icon="cog-outline" label="Settings" onPress={go('Settings')} />
    </View>
  );

  const nothingFollowed = (
    <EmptyState
      icon="television-shimmer"
      title="Add your first show"
      text="Follow a show, mark an episode watched, and its room opens."
      action={{ label: 'Find a show', icon: 'magnify', onPress: go('Search') }}
    />
  );

  return (
    <Screen title="My Shows" back={false} actions={actions}>
      <OfflineBanner text="Offline. Your marks will sync when you're back." />
      <FlatList
        data={showIds}
        keyExtractor={String}
        renderItem={({ item, index }) => (
          <ShowCard
            showId={item}
            first={index === 0}
            alone={showIds.length === 1}
            onScreen={onScreen.has(item)}
            onNext={setMarking}
          />
        )}
        ListHeaderComponent={isModerator && (
          <Card rows><Row icon="shield-star-outline" label="Moderator console" opens onPress={go('Queue')} /></Card>
        )}
        ListEmptyComponent={loaded ? nothingFollowed : <Waiting what="your shows" rowHeight={116} />}
        ListFooterComponent={<CatalogueCredit showIds={showIds} />}
        contentContainerStyle={useContentStyle()}
        initialNumToRender={6}
        windowSize={5}
        {...reportRows}
      />
      {marking && (
        <MarkSheet
          {...marking}
          onMarked={() => navigation.navigate('Room', { showId: marking.showId, episodeId: marking.episode.id })}
          onClose={() => setMarking(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 6 },
});

export default MyShowsScreen;
