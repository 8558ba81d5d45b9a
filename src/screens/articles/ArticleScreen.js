import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ContactRow from '../../components/ContactRow.js';
import Screen, { useContentStyle } from '../../components/Screen.js';
import { SPACE } from '../../styles/theme.js';
import communityRules from './communityRules.js';
import privacy from './privacy.js';

const ARTICLES = { rules: communityRules, privacy };

const ArticleScreen = ({ route }) => {
  const { title, sections } = ARTICLES[route.params.article];

  return (
    <Screen title={title}>
      <ScrollView contentContainerStyle={[useContentStyle(), styles.article]}>
        {Object.entries(sections).map(([heading, text]) => (
          <View key={heading} style={styles.section}>
            <AppText variant="item" role="heading">{heading}</AppText>
            <AppText>{text.trim().replace(/\s+/g, ' ')}</AppText>
          </View>
        ))}
        <Card rows><ContactRow /></Card>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  article: { gap: SPACE.section, paddingTop: 8 },
  section: { gap: 6 },
});

export default ArticleScreen;
