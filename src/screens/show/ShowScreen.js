import { useState } from 'react';
import { View } from 'react-native';
import OfflineBanner from '../../components/OfflineBanner.js';
import PillButton from '../../components/PillButton.js';
import RoundButton from '../../components/RoundButton.js';
import Row from '../../components/Row.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import Sheet from '../../components/Sheet.js';
import Waiting from '../../components/Waiting.js';
import useShow from '../../hooks/useShow.js';
import useStores from '../../hooks/useStores.js';
import Guide from './Guide.js';
import ShowSummary from './ShowSummary.js';

const ShowScreen = ({ route, navigation }) => {
  const { showId } = route.params;
  const { tracker, toasts } = useStores();
  const { show, episodes, tracked, progress, failure, retry } = useShow(showId, { recheck: true });
  const [menuOpen, setMenuOpen] = useState(false);
  const contentStyle = useContentStyle();

  const follow = () => tracker.getState().follow(showId);

  const unfollow = () => {
    setMenuOpen(false);
    tracker.getState().unfollow(showId);
    toasts.getState().show(`Unfollowed ${show.title}`, { label: 'Undo', run: follow });
    navigation.goBack();
  };

  const action = tracked.following
    ? <RoundButton icon="dots-horizontal" label="More" onPress={() => setMenuOpen(true)} />
    : <PillButton kind="accent" label="Follow" onPress={follow} />;

  return (
    <Screen actions={show && action}>
      {show && <ShowSummary show={show} progress={progress} />}
      {progress ? (
        <>
          <OfflineBanner text="Offline. New marks wait, and their rooms open later." />
          <Guide showId={showId} episodes={episodes} tracked={tracked} progress={progress} />
        </>
      ) : (
        <View style={contentStyle}>
          <Waiting what="this show" failure={failure} onRetry={retry} rowHeight={56} />
        </View>
      )}
      {menuOpen && (
        <Sheet title={show.title} onClose={() => setMenuOpen(false)}>
          <Row danger icon="minus-circle-outline" label="Unfollow" detail="Your marks are kept." onPress={unfollow} />
        </Sheet>
      )}
    </Screen>
  );
};

export default ShowScreen;
