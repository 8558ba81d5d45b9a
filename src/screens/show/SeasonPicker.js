import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import PillButton from '../../components/PillButton.js';
import { COLUMN, SPACE } from '../../styles/theme.js';
import { seasonName } from './seasons.js';

// Leaves the season before in view, as a sign that the row scrolls.
const LEAD_IN = 120;

const SeasonPicker = ({ seasons, season, onChoose }) => {
  const scroller = useRef(null);
  const opensAt = useRef(season);

  const reveal = ({ nativeEvent: { layout } }) => {
    scroller.current?.scrollTo({ x: Math.max(0, layout.x - LEAD_IN), animated: false });
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label="Season"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.seasons}
    >
      {seasons.map((each) => (
        <PillButton
          key={each}
          label={seasonName(each)}
          chosen={each === season}
          onPress={() => onChoose(each)}
          onLayout={each === opensAt.current && each === season ? reveal : undefined}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  picker: { ...COLUMN, flexGrow: 0, flexShrink: 0, marginBottom: 8, paddingHorizontal: 0 },
  seasons: { gap: 8, paddingHorizontal: SPACE.gutter },
});

export default SeasonPicker;
