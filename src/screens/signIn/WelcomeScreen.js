import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useStore } from 'zustand';
import { emailSchema } from '../../../domain/account.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Halo from '../../components/Halo.js';
import Sky from '../../components/Sky.js';
import Star from '../../components/Star.js';
import useStores from '../../hooks/useStores.js';
import { scatterStars } from '../../styles/stars.js';
import { COLORS, SPACE } from '../../styles/theme.js';
import ArticleLinks from './ArticleLinks.js';
import { EmailField } from './fields.js';
import FormScroll from './FormScroll.js';
import Submit from './Submit.js';
import useForm from './useForm.js';

const STARS = scatterStars('welcome', 34);
const SCHEMA = z.object({ email: emailSchema });

const WelcomeScreen = ({ navigation }) => {
  const { session, signIn } = useStores();
  const farewell = useStore(session, (state) => state.farewell);
  const codeRequest = useStore(signIn, (state) => state.codeRequest);
  const form = useForm({
    schema: SCHEMA,
    initial: { email: codeRequest?.email ?? '' },
    onSubmit: signIn.getState().requestCode,
  });
  const { height } = useWindowDimensions();

  // A code that is on its way leads to its screen, whether it was asked for just now or before the app last closed.
  useEffect(() => {
    if (codeRequest) {
      navigation.navigate('Code');
    }
  }, [codeRequest, navigation]);

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <FormScroll>
        <View style={[styles.hero, { minHeight: height * 0.44 }]}>
          <Halo color={COLORS.dusk} strength={1} style={styles.halo} />
          <Sky stars={STARS} style={styles.sky} />
          <Star size={72} bright />
          <AppText variant="brand" role="heading">Seenroom</AppText>
          <AppText style={styles.promise}>Talk about the episode you just watched. Nothing past it.</AppText>
        </View>
        {farewell && <Card><AppText role="alert" variant="strong" style={styles.centred}>{farewell}</AppText></Card>}
        <EmailField {...form.field('email')} />
        <Submit form={form} label="Send me a code" />
        <Button kind="secondary" label="Use a password" onPress={() => navigation.navigate('Password', form.values)} />
        <ArticleLinks lead="For adults 18 and over. No ads, no trackers." />
      </FormScroll>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: { alignItems: 'center', justifyContent: 'flex-end', gap: 10, paddingTop: 56, paddingBottom: 30 },
  halo: { top: 0, bottom: -20, left: -SPACE.gutter, right: -SPACE.gutter },
  sky: { top: SPACE.inset, bottom: 160, left: 0, right: 10 },
  promise: { maxWidth: 310, textAlign: 'center' },
  centred: { textAlign: 'center' },
});

export default WelcomeScreen;
