import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

const NONE = new Set();

// Rows that only fly past in a scroll do not count.
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

// The keys of the rows that the viewer can see, and the props with which a FlatList reports them.
const useRowsOnScreen = () => {
  const [keys, setKeys] = useState(NONE);
  const focused = useIsFocused();

  const listProps = useMemo(() => ({
    viewabilityConfig: VIEWABILITY,
    onViewableItemsChanged: ({ viewableItems }) => setKeys(new Set(viewableItems.map(({ key }) => key))),
  }), []);

  return [focused ? keys : NONE, listProps];
};

export default useRowsOnScreen;
