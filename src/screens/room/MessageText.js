import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import TextLink from '../../components/TextLink.js';
import useOpenLink from '../../hooks/useOpenLink.js';
import { FOLDED_LINES, isLong, splitLinks, tidy } from './messageParts.js';

const MessageText = ({ text: written }) => {
  const openLink = useOpenLink();
  const [unfolded, setUnfolded] = useState(false);
  const text = tidy(written);
  const long = isLong(text);
  const toggle = () => setUnfolded(!unfolded);

  return (
    <>
      <AppText numberOfLines={long && !unfolded ? FOLDED_LINES : undefined} style={styles.text}>
        {splitLinks(text).map((part, index) => (part.url
          ? (
              <AppText key={index} role="link" tone="accent" onPress={() => openLink(part.url)} style={styles.link}>
                {part.text}
              </AppText>
            )
          : part.text))}
      </AppText>
      {long && <TextLink label={unfolded ? 'Show less' : 'Show more'} onPress={toggle} style={styles.fold} />}
    </>
  );
};

const styles = StyleSheet.create({
  // Piled-up accents would otherwise draw over the neighbouring messages.
  text: { overflow: 'hidden' },
  link: { textDecorationLine: 'underline' },
  fold: { alignSelf: 'flex-start', marginVertical: -8 },
});

export default MessageText;
