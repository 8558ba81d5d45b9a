import { useLayoutEffect, useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../../domain/search.js';
import CatalogueCredit from '../../components/CatalogueCredit.js';
import EmptyState from '../../components/EmptyState.js';
import Icon from '../../components/Icon.js';
import Input from '../../components/Input.js';
import Note from '../../components/Note.js';
import OfflineBanner from '../../components/OfflineBanner.js';
import RoundButton from '../../components/RoundButton.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import SectionLabel from '../../components/SectionLabel.js';
import TextLink from '../../components/TextLink.js';
import Waiting from '../../components/Waiting.js';
import useStores from '../../hooks/useStores.js';
import ResultCard from './ResultCard.js';

const UNANSWERED = "The catalogue didn't answer.";

const SearchScreen = () => {
  const { search: store, connection } = useStores();
  const results = useStore(store, (state) => state.results);
  const browsing = useStore(store, (state) => state.browsing);
  const status = useStore(store, (state) => state.status);
  const search = useStore(store, (state) => state.search);
  const connected = useStore(connection, (state) => state.connected);
  const [text, setText] = useState('');

  // A search made offline is made again when the connection returns.
  useLayoutEffect(() => search(text), [search, text, connected]);

  const failed = connected && status === 'unanswered';
  const retry = () => search(text);

  const box = (
    <Input
      role="searchbox"
      aria-label="Search shows"
      placeholder="Search shows"
      autoFocus
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={text}
      onChangeText={setText}
      before={<Icon name="magnify" size={20} />}
      after={text !== '' && (
        <RoundButton icon="close" label="Clear" tone="muted" surface="clear" onPress={() => setText('')} />
      )}
      style={styles.box}
    />
  );

  const lead = results.length > 0 && (
    <>
      {failed && <TextLink label="Showing saved shows only. Try again" onPress={retry} />}
      {browsing && text.trim() !== '' && <Note icon="magnify" text={`Type at least ${MIN_QUERY_LENGTH} characters.`} />}
      {browsing && <SectionLabel>Popular</SectionLabel>}
    </>
  );

  const settled = status === 'answered' || (!connected && !browsing);
  const waiting = <Waiting what="shows" failure={failed ? UNANSWERED : null} onRetry={retry} />;
  const nothing = browsing
    ? <EmptyState icon="television-off" title="No shows yet" text="The catalogue is empty. Look again soon." />
    : <EmptyState icon="magnify" title="No shows match." text="Check the spelling, or try one word of the title." />;

  return (
    <Screen actions={box}>
      <OfflineBanner text="Offline. Searching the shows saved on this phone." />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <FlatList
          data={results}
          renderItem={({ item }) => <ResultCard show={item} />}
          ListHeaderComponent={lead}
          ListEmptyComponent={settled ? nothing : waiting}
          ListFooterComponent={<CatalogueCredit showIds={results.map(({ id }) => id)} />}
          contentContainerStyle={useContentStyle()}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          windowSize={5}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, marginLeft: 8 },
  results: { flex: 1 },
});

export default SearchScreen;
