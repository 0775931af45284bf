const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const ESCAPE_SEQUENCES = /(?:%[0-9a-f]{2})+/gi;

/** Also escapes the punctuation that messaging apps exclude from the end of a link. */
export function encodeLinkText(text: string): string {
  // encodeURIComponent throws on a lone surrogate, which a length limit can cut from an emoji.
  const wellFormedText = text.replace(SURROGATES, match =>
    match.length === 2 ? match : '',
  );
  return encodeURIComponent(wellFormedText).replace(
    /[!'()*.~]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Leaves malformed escape sequences, as in a truncated link, undecoded. */
export function decodeLinkText(text: string): string {
  return text.replace(ESCAPE_SEQUENCES, sequence => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}
