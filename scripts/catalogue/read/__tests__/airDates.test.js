import { format } from 'date-fns/format';
import fc from 'fast-check';
import { readAirDates } from '../airDates.js';

const read = (texts, order) => [...readAirDates(texts, order).values()];

test.each([
  '2013-09-29', '2013/9/29', '2013.09.29', '20130929', '2013-Sep-29',
  '29/09/2013', '9/29/2013', '29.9.13', '9-29-13',
  '29 September 2013', '29th Sept. 2013', '29-SEP-13', 'Sep 29, 2013', 'Sunday, September 29, 2013',
  '2013-09-29 00:00:00', '2013-09-29T23:30:00-08:00', '2013-09-29T00:30:00.000Z', '9/29/2013 9:00 PM',
])('%s is 29 September 2013', (text) => {
  expect(read([text])).toEqual([{ airDate: '2013-09-29' }]);
});

test('an empty cell is no date', () => {
  expect(read([''])).toEqual([{ airDate: null }]);
});

test('a two-digit year falls between 1940 and 2039', () => {
  expect(read(['17-Sep-40', '17-Sep-39'])).toEqual([{ airDate: '1940-09-17' }, { airDate: '2039-09-17' }]);
});

test.each(['2021-02-29', '31/31/2021', '2021', 'March 2021', '44287', 'TBA', '0021-03-04'])('%s is refused', (text) => {
  expect(read([text])).toEqual([{ problem: expect.stringContaining(`"${text}" is not a real date`) }]);
});

describe('a date that could be day-first or month-first', () => {
  test('is refused with both readings and the option that settles it', () => {
    const [{ problem }] = read(['03/04/2021']);

    expect(problem).toContain('could be day-first (2021-04-03) or month-first (2021-03-04)');
    expect(problem).toContain('--dates day-first');
  });

  test('needs no settling when both readings agree', () => {
    expect(read(['04/04/2021'])).toEqual([{ airDate: '2021-04-04' }]);
  });

  test('follows the order that the rest of its column proves', () => {
    expect(read(['03/04/2021', '25/04/2021'])[0]).toEqual({ airDate: '2021-04-03' });
    expect(read(['03/04/2021', '04/25/2021'])[0]).toEqual({ airDate: '2021-03-04' });
  });

  test('stays in doubt in a column that uses both orders', () => {
    expect(read(['03/04/2021', '25/04/2021', '04/26/2021'])[0].problem).toContain('could be day-first');
  });
});

test('a date that contradicts the given order is refused', () => {
  expect(read(['25/04/2021'], 'month-first')[0].problem).toContain('is not a month-first date');
});

test('every day survives every spelling', () => {
  const days = fc.date({ min: new Date(1940, 0, 1), max: new Date(2039, 11, 31), noInvalidDate: true });
  const spellings = fc.constantFrom(
    ['dd/MM/yyyy', 'day-first'], ['d.M.yy', 'day-first'], ['M/d/yyyy', 'month-first'],
    ['yyyy-MM-dd'], ['d-MMM-yy'], ['EEEE, MMMM do, yyyy'],
  );

  fc.assert(fc.property(days, spellings, (day, [spelling, order]) => {
    expect(read([format(day, spelling)], order)).toEqual([{ airDate: format(day, 'yyyy-MM-dd') }]);
  }), { seed: 1, numRuns: 300 });
});
