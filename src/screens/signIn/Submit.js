import { SECOND } from '../../../domain/durations.js';
import Button from '../../components/Button.js';
import Note from '../../components/Note.js';
import Problem from '../../components/Problem.js';
import useDelayed from '../../hooks/useDelayed.js';
import { Outage } from '../../utils/failures.js';

const SLOW_AFTER = 4 * SECOND;

// A form's main button, with word of a request that is slow, unreachable or refused.
const Submit = ({ form: { busy, failure, submit }, label }) => {
  const slow = useDelayed(busy, SLOW_AFTER);

  return (
    <>
      <Problem failure={failure} />
      {slow && <Note role="status" icon="timer-sand" text="This is taking longer than usual. Still trying…" />}
      <Button label={failure instanceof Outage ? 'Try again' : label} busy={busy} onPress={submit} />
    </>
  );
};

export default Submit;
