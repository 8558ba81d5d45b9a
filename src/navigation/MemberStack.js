import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import useStores from '../hooks/useStores.js';
import ArticleScreen from '../screens/articles/ArticleScreen.js';
import CaseScreen from '../screens/moderation/CaseScreen.js';
import DecisionsScreen from '../screens/moderation/DecisionsScreen.js';
import QueueScreen from '../screens/moderation/QueueScreen.js';
import WarningSheet from '../screens/moderation/WarningSheet.js';
import MyShowsScreen from '../screens/myShows/MyShowsScreen.js';
import RepliesScreen from '../screens/replies/RepliesScreen.js';
import RoomScreen from '../screens/room/RoomScreen.js';
import SearchScreen from '../screens/search/SearchScreen.js';
import BlockedUsersScreen from '../screens/settings/BlockedUsersScreen.js';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen.js';
import MutedRoomsScreen from '../screens/settings/MutedRoomsScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import ShowScreen from '../screens/show/ShowScreen.js';
import Stack from './Stack.js';

const VIEWER = {
  MyShows: MyShowsScreen,
  Search: SearchScreen,
  Show: ShowScreen,
  Room: RoomScreen,
  Replies: RepliesScreen,
  Settings: SettingsScreen,
  BlockedUsers: BlockedUsersScreen,
  MutedRooms: MutedRoomsScreen,
  DeleteAccount: DeleteAccountScreen,
  Article: ArticleScreen,
};
const MODERATOR = { ...VIEWER, Queue: QueueScreen, Case: CaseScreen, Decisions: DecisionsScreen };

const MemberStack = () => {
  const { moderation, push } = useStores();
  const navigation = useNavigation();
  const isModerator = useStore(moderation, (state) => state.isModerator);
  const tapped = useStore(push, (state) => state.opened);

  useEffect(() => {
    if (tapped) {
      const { showId, episodeId, messageId } = tapped;
      push.getState().forgetOpened();
      navigation.navigate('Room', { showId, episodeId, messageId });
    }
  }, [tapped, push, navigation]);

  return (
    <>
      <Stack screens={isModerator ? MODERATOR : VIEWER} />
      <WarningSheet />
    </>
  );
};

export default MemberStack;
