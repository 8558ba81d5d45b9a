const NUMBERS = new Intl.NumberFormat('en');

// "1 season", "1,779 episodes".
const countOf = (count, singular, plural = `${singular}s`) => (
  `${NUMBERS.format(count)} ${count === 1 ? singular : plural}`
);

export default countOf;
