import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { birthDateSchema } from '../../../domain/age.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Problem from '../../components/Problem.js';
import Touchable from '../../components/Touchable.js';
import usePlatform from '../../hooks/usePlatform.js';
import useStores from '../../hooks/useStores.js';
import { COLORS, RADII, SPACE } from '../../styles/theme.js';
import { longDate } from '../../utils/dates.js';
import { spoken } from '../../utils/wording.js';
import Step from './Step.js';
import Submit from './Submit.js';
import useForm from './useForm.js';

const SCHEMA = z.object({ birthDate: birthDateSchema });

const BirthDateScreen = ({ navigation }) => {
  const { signIn } = useStores();
  const { DatePicker } = usePlatform();
  const [picking, setPicking] = useState(false);
  const form = useForm({
    schema: SCHEMA,
    initial: { birthDate: signIn.getState().birthDate ?? '' },
    onSubmit: async ({ birthDate }) => {
      await signIn.getState().giveBirthDate(birthDate);
      navigation.navigate('Handle');
    },
  });
  const { value, error, onChangeText } = form.field('birthDate');
  const chosen = value && longDate(value);

  // Someone who got past this step before the app last closed carries on from the next.
  useEffect(() => {
    if (signIn.getState().birthDate) {
      navigation.navigate('Handle');
    }
  }, [signIn, navigation]);

  const pick = (day) => {
    setPicking(false);
    onChangeText(day);
  };

  return (
    <Step first title="When were you born?" lead="Seenroom is for adults. Nobody else ever sees this date.">
      <AppText variant="label" aria-hidden>Date of birth</AppText>
      <Touchable wide aria-label={spoken('Date of birth', chosen)} onPress={() => setPicking(true)} style={styles.date}>
        <AppText tone={chosen ? 'text' : 'muted'}>{chosen || 'Choose a date'}</AppText>
        <Icon name="calendar-blank-outline" />
      </Touchable>
      <Problem text={error} />
      <Submit form={form} label="Continue" />
      <DatePicker open={picking} value={value || null} onPick={pick} onClose={() => setPicking(false)} />
    </Step>
  );
};

const styles = StyleSheet.create({
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SPACE.control,
    marginTop: -6,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADII.field,
    backgroundColor: COLORS.sunken,
  },
});

export default BirthDateScreen;
