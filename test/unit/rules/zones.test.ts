import {findZone} from 'rules/zones';

test.each([
  [0, 0, 4],
  [0.9, 0.1, 2],
  [0.5, 0.5, 8],
  [0.1, 0.9, 5],
  [1, 1, 1],
  [1 / 3, 2 / 3, 6],
  [0.5, 1.11, null],
  [1.05, 0.5, null],
  [0.5, -0.05, null],
  [-0.05, 0.5, null],
])('the spot x=%d, y=%d is in zone %s', (x, y, expected) => {
  expect(findZone({x, y})).toBe(expected);
});
