import { describeChanges } from './describeChanges';

it('describes a removed value as cleared', () => {
  expect(describeChanges([{ field: 'name', oldValues: ['Pier'], newValues: [] }])).toEqual([
    { label: 'Name', text: 'Pier → cleared' },
  ]);
});

it('omits a field that stayed empty', () => {
  expect(describeChanges([{ field: 'name', oldValues: [], newValues: [] }])).toEqual([]);
});
