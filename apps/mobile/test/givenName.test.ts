import { getGivenName } from '../src/features/accounts/givenName';

test.each([
  ['Lakshmi Rao', 'Lakshmi'],
  ['K.V.Lakshmi', 'Lakshmi'],
  ['Dr. K Lakshmi', 'Lakshmi'],
  ['కె. లక్ష్మి', 'లక్ష్మి'],
  ['K. V.', 'K. V.'],
])('greets "%s" as "%s"', (name, expected) => {
  expect(getGivenName(name)).toBe(expected);
});
