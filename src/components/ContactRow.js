import useOpenLink from '../hooks/useOpenLink.js';
import usePlatform from '../hooks/usePlatform.js';
import Row from './Row.js';

const ContactRow = () => {
  const { contactEmail } = usePlatform().release;
  const openLink = useOpenLink();
  const write = () => openLink(`mailto:${contactEmail}`);

  return <Row icon="email-outline" label="Contact" detail={contactEmail} opens onPress={write} />;
};

export default ContactRow;
