// prettier-ignore
const NATO_ALPHABET: Record<string, string> = {
  a: 'Alfa', b: 'Bravo', c: 'Charlie', d: 'Delta', e: 'Echo', f: 'Foxtrot',
  g: 'Golf', h: 'Hotel', i: 'India', j: 'Juliett', k: 'Kilo', l: 'Lima',
  m: 'Mike', n: 'November', o: 'Oscar', p: 'Papa', q: 'Quebec', r: 'Romeo',
  s: 'Sierra', t: 'Tango', u: 'Uniform', v: 'Victor', w: 'Whiskey',
  x: 'X-ray', y: 'Yankee', z: 'Zulu',
};

/** Returns one code word for each letter of `text`. Digits stay as they are. */
export function getNatoSpelling(text: string): string[] {
  return Array.from(
    text.toLowerCase(),
    character => NATO_ALPHABET[character] ?? character,
  );
}

// People also write `Alpha`, `Xray` and `X ray`.
const NATO_WORD = new RegExp(
  `\\b(?:${Object.values(NATO_ALPHABET).join('|')}|alpha|x ?ray)\\b`,
  'gi',
);

/** Replaces each code word in `text` with its letter. */
export function replaceNatoWords(text: string): string {
  return text.replace(NATO_WORD, word => word.charAt(0));
}
