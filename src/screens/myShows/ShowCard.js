import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import SectionLabel from '../../components/SectionLabel.js';
import useStores from '../../hooks/useStores.js';
import FollowedCard from './FollowedCard.js';
import LastWatchedCard from './LastWatchedCard.js';
import useShowCard from './useShowCard.js';

const UnloadedCard = ({ show, failure, openShow }) => {
  const connected = useStore(useStores().connection, (state) => state.connected);
  const problem = connected ? failure : "Its episodes load once you're connected.";

  return (
    <Card style={styles.unloaded}>
      {problem && <Row icon="cloud-off-outline" label={show?.title ?? 'A show'} detail={problem} onPress={openShow} />}
    </Card>
  );
};

const ShowCard = ({ first, alone, ...props }) => {
  const card = useShowCard(props);
  if (!card.progress) {
    return <UnloadedCard {...card} />;
  }
  const leads = first && card.progress.furthest;

  return (
    <>
      {leads && <LastWatchedCard {...card} />}
      {first && !(leads && alone) && <SectionLabel>Following</SectionLabel>}
      {!leads && <FollowedCard {...card} />}
    </>
  );
};

const styles = StyleSheet.create({
  unloaded: { justifyContent: 'center', minHeight: 116 },
});

export default memo(ShowCard);
