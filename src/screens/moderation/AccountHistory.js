import countOf from '../../../domain/countOf.js';
import Card from '../../components/Card.js';
import Problem from '../../components/Problem.js';
import Row from '../../components/Row.js';
import SectionLabel from '../../components/SectionLabel.js';
import TextLink from '../../components/TextLink.js';
import useStores from '../../hooks/useStores.js';
import { authorName, dotted } from '../../utils/wording.js';
import DecisionCard from './DecisionCard.js';
import useFeed from './useFeed.js';
import { recordOf } from './verdicts.js';

const AccountHistory = ({ item }) => {
  const { standingFeed, decisionFeed } = useStores().moderation.getState();
  const { value: standing } = useFeed(standingFeed, item.standingId);
  const { value: decisions, hasMore, failure, loadMore } = useFeed(decisionFeed, item.standingId);

  const summary = standing && dotted(
    countOf(standing.openReports, 'open report'),
    recordOf(standing),
    decisions?.length === 0 && 'no earlier cases',
  );

  return (
    <>
      <SectionLabel>Account history</SectionLabel>
      <Card rows>
        <Row icon="account-outline" label={authorName(item)} detail={summary ?? '…'} />
        <Problem text={failure} />
      </Card>
      {decisions?.map((decision) => <DecisionCard key={decision.id} decision={decision} />)}
      {hasMore && <TextLink label="Load earlier cases" onPress={loadMore} />}
    </>
  );
};

export default AccountHistory;
