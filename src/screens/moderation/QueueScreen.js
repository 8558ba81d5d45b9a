import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import EmptyState from '../../components/EmptyState.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import RoundButton from '../../components/RoundButton.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import SectionLabel from '../../components/SectionLabel.js';
import Waiting from '../../components/Waiting.js';
import useNow from '../../hooks/useNow.js';
import useStores from '../../hooks/useStores.js';
import CaseCard from './CaseCard.js';
import useFeed from './useFeed.js';

const ALL_CLEAR = <EmptyState icon="shield-check-outline" title="All clear" text="New reports appear here live." />;
const PRIORITY_LANE = <SectionLabel tone="danger">Priority</SectionLabel>;
const OTHER_LANE = <SectionLabel>Oldest first</SectionLabel>;

// The server counts the cases only when there are more than the list has loaded.
const useOpenCount = (cases, hasMore) => {
  const { countCases } = useStores().moderation.getState();
  const [counted, setCounted] = useState(null);

  useEffect(() => {
    let current = true;
    if (hasMore) {
      countCases().catch(() => null).then((count) => current && setCounted(count));
    }
    return () => {
      current = false;
    };
  }, [cases, hasMore, countCases]);

  return hasMore ? counted : cases?.length;
};

const QueueScreen = ({ navigation }) => {
  const { queueFeed } = useStores().moderation.getState();
  const { value: cases, hasMore, failure, start, loadMore } = useFeed(queueFeed);
  const openCount = useOpenCount(cases, hasMore);
  const now = useNow();

  const actions = (
    <>
      {openCount > 0 && <AppText variant="detail" style={styles.count}>{`${openCount} open`}</AppText>}
      <RoundButton icon="history" label="History" onPress={() => navigation.navigate('Decisions')} />
    </>
  );

  const renderCase = ({ item, index }) => (
    <>
      {item.priority !== cases[index - 1]?.priority && (item.priority ? PRIORITY_LANE : OTHER_LANE)}
      <CaseCard item={item} now={now} onOpen={() => navigation.navigate('Case', { caseId: item.id })} />
    </>
  );

  return (
    <Screen title="Reports" actions={actions}>
      {cases && <OfflineBanner text="Offline. This queue may be out of date." />}
      <FlatList
        data={cases}
        renderItem={renderCase}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        ListEmptyComponent={cases ? ALL_CLEAR : <Waiting what="the reports" failure={failure} onRetry={start} />}
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  count: { marginHorizontal: 10 },
});

export default QueueScreen;
