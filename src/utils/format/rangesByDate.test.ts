import { between, otherwise } from '../testing/examples';
import { rangesByDate } from './rangesByDate';

const yearly = (start: string, end: string, repeat = 'yearly') => ({ ...between('A', start, end), repeat });
const dates = (ranges) => ranges.map(({ startDate, endDate }) => `${startDate} ${endDate}`);

test('ranges stand by their next dates, a running one whole and first, and past ones apart', () => {
  const { coming, past } = rangesByDate(
    [
      yearly('2024-12-24', '2024-12-26', 'evenYears'),
      between('A', '2026-05-01', '2026-05-02'),
      yearly('2024-02-29', '2024-02-29'),
      between('A', '2027-08-01', '2027-08-14'),
      between('A', '2026-12-01', '2027-01-01'),
      yearly('2020-12-30', '2021-01-02'),
      otherwise('B'),
    ],
    '2027-01-02',
  );
  expect([dates(coming), dates(past)]).toEqual([
    ['2026-12-30 2027-01-02', '2027-08-01 2027-08-14', '2028-02-29 2028-02-29', '2028-12-24 2028-12-26'],
    ['2026-12-01 2027-01-01', '2026-05-01 2026-05-02'],
  ]);
});
