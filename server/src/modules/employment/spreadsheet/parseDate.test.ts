import { expect, it } from 'vitest';
import { detectDateOrder, parseDate } from './parseDate.js';

it.each([
  '2025-03-04',
  '2025/3/4',
  '20250304',
  '04.03.2025',
  '4/3/25',
  '04/03/2025 00:00:00',
  '2025-03-04T00:00:00Z',
  '4 Mar 2025',
  '04-Mar-25',
  'March 4, 2025',
  'Tuesday, 4th March 2025',
  '45720',
])('parses %s as 4 March 2025', (text) => {
  expect(parseDate(text, 'day_first', 2046)).toBe('2025-03-04');
});

it.each(['31.02.2025', '13/13/2025', 'soon', 'March 2025', '4 Marx 2025', '1/2/345', '2025'])(
  'rejects %s',
  (text) => {
    expect(parseDate(text, 'day_first', 2046)).toBeUndefined();
  },
);

it('reads the month first when dateOrder is month_first', () => {
  expect(parseDate('3/4/25', 'month_first', 2046)).toBe('2025-03-04');
});

it('expands a two-digit year to at most maxYear', () => {
  expect([parseDate('1.1.40', 'day_first', 2026), parseDate('1.1.40', 'day_first', 2046)]).toEqual([
    '1940-01-01',
    '2040-01-01',
  ]);
});

it.each([
  [['03/04/25', '25/04/25'], { dateOrder: 'day_first' }],
  [['03/04/25', '04/25/25'], { dateOrder: 'month_first' }],
  [['03/04/25', '2025-04-25'], { ambiguousText: '03/04/25' }],
  [['25/04/25', '04/25/25', '03/04/25'], { ambiguousText: '03/04/25' }],
  [['01/01/25'], {}],
])('detects the order of %j as %j', (texts, expectedResult) => {
  expect(detectDateOrder(texts)).toEqual(expectedResult);
});
