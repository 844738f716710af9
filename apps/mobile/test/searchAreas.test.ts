import { listAreas } from '@civic/contract';
import { searchAreas, sortAreas } from '../src/features/city/searchAreas';
import { guestConnection } from './support/api';

test.each([
  ['m.v.p', 'MVP Colony'],
  ['ఎంవీపీ', 'MVP Colony'],
  ['Ward 18', 'MVP Colony'],
  ['౧౮', 'MVP Colony'],
  ['ram nagar', 'Ramnagar'],
  ['రామ్ నగర్', 'Ramnagar'],
  ['104', '104 Area'],
])('"%s" finds %s', async (searchText, expectedName) => {
  const { items } = await listAreas(guestConnection);

  expect(searchAreas(items, searchText).map(({ name }) => name)).toEqual([expectedName]);
});

test.each([
  ['en', ['Abid Nagar', 'Adarsh Nagar', 'AKC Colony', 'Allipuram']],
  ['te', ['Abid Nagar', 'Allipuram', 'Adarsh Nagar', 'AKC Colony']],
])('sorts areas in the alphabet of "%s"', async (language, expectedNames) => {
  const { items } = await listAreas(guestConnection);

  const names = sortAreas(items, language).map(({ name }) => name);

  expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
});
