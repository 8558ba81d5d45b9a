import { useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../components/AppText.js';
import CatalogueCredit from '../../components/CatalogueCredit.js';
import EmptyState from '../../components/EmptyState.js';
import { useContentStyle } from '../../components/Screen.js';
import useRowsOnScreen from '../../hooks/useRowsOnScreen.js';
import { roomState } from '../../stores/tracker/trackShow.js';
import { TYPE } from '../../styles/theme.js';
import EpisodeRow from './EpisodeRow.js';

const ROW_PADDING = 20;
const ROWS_ABOVE_NEXT = 4;
const FITS_UNSCROLLED = 8;

const NO_EPISODES = <EmptyState icon="calendar-blank-outline" title="No episodes yet" text="Look again later." />;

// One season. Its rows have one height, so a long season can open at the next episode without drawing those before.
const EpisodeList = ({ showId, episodes, tracked, progress, ...actions }) => {
  const [onScreen, reportRows] = useRowsOnScreen();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = Math.ceil((TYPE.strong.lineHeight + TYPE.detail.lineHeight) * fontScale) + ROW_PADDING;
  const [opensAt] = useState(() => episodes.indexOf(progress.next ?? progress.furthest));

  return (
    <FlatList
      data={episodes}
      renderItem={({ item }) => (
        <EpisodeRow
          episode={item}
          state={roomState(tracked, item.id)}
          isNext={item === progress.next}
          onScreen={onScreen.has(item.id)}
          height={height}
          {...actions}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
      initialScrollIndex={opensAt < FITS_UNSCROLLED ? 0 : opensAt - ROWS_ABOVE_NEXT}
      ListEmptyComponent={NO_EPISODES}
      ListFooterComponent={<CatalogueCredit showIds={[showId]} />}
      contentContainerStyle={useContentStyle()}
      windowSize={5}
      {...reportRows}
    />
  );
};

export default EpisodeList;
