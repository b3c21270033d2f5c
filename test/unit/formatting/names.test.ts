import {getShortName} from 'formatting/names';

test.each([
  ['Ana Ortiz', 'Ortiz'],
  ['Ana Maria Ortiz', 'Ortiz'],
  ['Ortiz, Ana', 'Ortiz'],
  ['Ana Ortiz, Jr.', 'Ortiz'],
  ['Ana O.', 'Ana O.'],
  ['Tess Van Dyke', 'Van Dyke'],
  ['Ana de la Cruz', 'de la Cruz'],
  ['Mia St. Clair', 'St. Clair'],
  ['Van Porter', 'Porter'],
  ['', ''],
])('the short name of "%s" is "%s"', (name, expectedShortName) => {
  expect(getShortName({name})).toBe(expectedShortName);
});
