import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// A phone's screen reader does not speak an alert or a status just because it has appeared.
const useAnnouncement = (text) => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};

export default useAnnouncement;
