import {extractCode} from './extractCode';

test.each([
  ['481', '481'],
  ['481 207', '481207'],
  ['481-207', '481207'],
  ['481207 is your Squarely code. It works for 10 minutes.', '481207'],
  ['48481207', '481207'],
  ['hello', ''],
])('reads %j as %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
