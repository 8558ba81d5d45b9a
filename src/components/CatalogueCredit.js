import useOpenLink from '../hooks/useOpenLink.js';
import TextLink from './TextLink.js';

// TVmaze's licence asks for credit and a link wherever its data shows.
const CatalogueCredit = ({ showIds }) => {
  const openLink = useOpenLink();

  return showIds.some((id) => id.startsWith('tvmaze-')) && (
    <TextLink role="link" label="Show data from TVmaze, CC BY-SA" onPress={() => openLink('https://www.tvmaze.com')} />
  );
};

export default CatalogueCredit;
