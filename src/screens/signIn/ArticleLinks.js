import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import TextLink from '../../components/TextLink.js';
import { SPACE } from '../../styles/theme.js';

const ArticleLinks = ({ lead }) => {
  const navigation = useNavigation();
  const open = (article) => () => navigation.navigate('Article', { article });

  return (
    <View style={styles.footer}>
      <AppText variant="detail" style={styles.lead}>{lead}</AppText>
      <View style={styles.links}>
        <TextLink role="link" label="Community rules" onPress={open('rules')} />
        <TextLink role="link" label="Privacy" onPress={open('privacy')} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end', marginTop: SPACE.inset, marginBottom: -12 },
  lead: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.gutter },
});

export default ArticleLinks;
