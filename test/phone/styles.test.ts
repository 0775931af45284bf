// The preview takes any CSS. These tests compile it as Metro does for a phone.
import {readFileSync} from 'node:fs';
import postcss from 'postcss';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import tailwind from 'tailwindcss';

import {listClassNames} from './listClassNames';
import tailwindConfig from '../../tailwind.config';

const classNames = listClassNames('src');

async function compileStyles(platform: string) {
  process.env.NATIVEWIND_OS = platform;
  const {css} = await postcss(tailwind(tailwindConfig)).process(
    readFileSync('global.css', 'utf8'),
    {from: 'global.css'},
  );
  return cssToReactNativeRuntime(css);
}

test('finds the class names of attributes, constants and conditions', () => {
  expect(classNames).toEqual(
    expect.arrayContaining(['bg-scrim', 'font-bold', 'opacity-40']),
  );
});

describe.each(['android', 'ios'])('on %s', platform => {
  let styles;

  beforeAll(async () => {
    styles = await compileStyles(platform);
  });

  test('every class has a rule', () => {
    expect(classNames.filter(name => !styles.rules[name])).toEqual([]);
  });

  test('no class has a property or value that only a browser supports', () => {
    expect(classNames.filter(name => styles.rules[name]?.warnings)).toEqual([]);
  });

  test.each(['variables', 'animation', 'container'])(
    'no class sets %s, which remounts a view that gains the class',
    feature => {
      expect(classNames.filter(name => styles.rules[name]?.[feature])).toEqual(
        [],
      );
    },
  );

  test('a color variable has a value for each scheme', () => {
    expect(styles.rootVariables['--color-surface']).toEqual({
      light: '#ffffff',
      dark: '#171a21',
    });
  });
});
