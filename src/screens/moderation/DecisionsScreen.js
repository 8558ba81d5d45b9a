import { FlatList } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import Waiting from '../../components/Waiting.js';
import useStores from '../../hooks/useStores.js';
import DecisionCard from './DecisionCard.js';
import useFeed from './useFeed.js';

const NONE = <EmptyState icon="history" title="No decisions yet" text="Each is listed here, and can be reversed." />;

const DecisionsScreen = () => {
  const { value: decisions, failure, start, loadMore } = useFeed(useStores().moderation.getState().decisionFeed);

  return (
    <Screen title="History">
      <FlatList
        data={decisions}
        renderItem={({ item }) => <DecisionCard decision={item} />}
        onEndReached={loadMore}
        ListEmptyComponent={decisions ? NONE : <Waiting what="the history" failure={failure} onRetry={start} />}
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
};

export default DecisionsScreen;
