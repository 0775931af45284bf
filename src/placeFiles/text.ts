import {compile} from 'html-to-text';

/** Only known tags and entities count, so that `<5 min` and `ask <Jo>` stay text. */
const HTML_MARKUP =
  /<\/?(?:a|b|blockquote|body|br|center|div|em|font|h[1-6r]|html|i|img|li|ol|p|pre|script|span|strong|style|table|u|ul)(?:\s[^<>]*=[^<>=]*|\s*\/?)>|&(?:amp|lt|gt|quot|apos|nbsp|#\d+|#x[\da-f]+);/i;

const convertHtml = compile({
  wordwrap: false,
  limits: {maxDepth: 50},
  selectors: [
    {selector: 'img', format: 'skip'},
    {
      selector: 'a',
      options: {hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')']},
    },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'table', 'tr'].map(selector => ({
      selector,
      format: 'block',
      options: {leadingLineBreaks: 1, trailingLineBreaks: 1},
    })),
    ...['td', 'th'].map(selector => ({
      selector,
      format: 'inlineSurround',
      options: {suffix: ' '},
    })),
  ],
});

/** Returns `text` unchanged unless it contains HTML. */
export function convertHtmlToText(text: string): string {
  return HTML_MARKUP.test(text)
    ? convertHtml(text)
        .replace(/[ \u00a0]+/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .trim()
    : text;
}

/** Shortens `text` to `maxLength` code points, the last of them an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // A code point is at most two code units, so the rest cannot matter.
  const characters = Array.from(text.slice(0, maxLength * 2 + 1));
  if (characters.length <= maxLength) {
    return text;
  }
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Removes NUL and unpaired surrogates, which JSON and XML can escape but the server refuses. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(
    /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g,
    '$1',
  );
}
