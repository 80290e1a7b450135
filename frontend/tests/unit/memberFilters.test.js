import { searchMembers } from '../../src/pages/employees/memberFilters';

const MEMBERS = ['Zoë Müller', 'Marta Silva', 'Đorđe Petrović', 'Rene Frei'].map((name) => ({
  name,
}));

it.each([
  ['zoe', ['Zoë Müller']],
  ['Mueller', ['Zoë Müller']],
  ['petrovic', ['Đorđe Petrović']],
  ['René', ['Rene Frei']],
  [' silva,  marta ', ['Marta Silva']],
  ['Keller', []],
])('searches for %j', (searchText, expectedNames) => {
  expect(searchMembers(MEMBERS, searchText).map(({ name }) => name)).toEqual(expectedNames);
});

it('keeps every member for a blank search', () => {
  expect(searchMembers(MEMBERS, ' ')).toEqual(MEMBERS);
});
