import {guessCategory} from './guessCategory';

test.each([
  ['WC 2', 'toilet'],
  ['Main stage toilets', 'toilet'],
  ['First-aid tent', 'firstAid'],
  ['Field water', 'water'],
  ['Water stage', 'stage'],
  ['Gate B', 'exit'],
  ['Golden Gate stage', 'stage'],
  ['Dub Soundsystem', 'soundSystem'],
  ['Waterloo bar', null],
])('guesses from the name %s: %s', (name, expected) => {
  expect(guessCategory(name)).toBe(expected);
});

test.each([
  ['firstAid', 'firstAid'],
  ['drinking_water', 'water'],
  ['Restroom', 'toilet'],
  ['Sound systems', 'soundSystem'],
])('prefers the type %s to the name', (type, expected) => {
  expect(guessCategory('By the stage', type)).toBe(expected);
});

test('uses the name when the type is unknown', () => {
  expect(guessCategory('North exit', 'Flag, Blue')).toBe('exit');
});
