import {Parser} from 'htmlparser2';

import {PlaceFileError} from '../PlaceFileError';

// Not xmldom with togeojson: on Hermes, xmldom's time per element grows with the file's size.

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The element's own text and that of its descendants. */
  text: string;
}

/** Deeper than any real file, and shallow enough for the recursive readers. */
const MAX_DEPTH = 100;

function createElement(
  qualifiedName: string,
  attributes: Record<string, string>,
): XmlElement {
  const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
  return {name, attributes, children: [], text: ''};
}

/**
 * Returns the document, whose child is the root element. Tolerates a bare `&`, as in
 * `Fish & chips`, but not an unclosed element, which means that content is missing.
 */
export function parseXml(source: string): XmlElement {
  const xml = source.replace(/\r\n?/g, '\n');
  const ancestors: XmlElement[] = [];
  let current = createElement('', {});
  let isSelfClosing = false;

  function createError(cause: string): PlaceFileError {
    const lineNumber = xml.slice(0, parser.endIndex).split('\n').length;
    return new PlaceFileError(
      'invalidXml',
      `Invalid XML at line ${lineNumber}: ${cause}`,
      {lineNumber},
    );
  }

  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        if (ancestors.length === MAX_DEPTH) {
          throw createError(`nesting exceeds ${MAX_DEPTH} levels`);
        }
        ancestors.push(current);
        current = createElement(qualifiedName, attributes);
        isSelfClosing = xml[parser.endIndex - 1] === '/';
      },
      ontext(text) {
        current.text += text;
      },
      onclosetag(qualifiedName, isImplied) {
        if (isImplied && !isSelfClosing) {
          throw createError(`<${qualifiedName}> is not closed`);
        }
        const parent = ancestors.pop()!;
        parent.children.push(current);
        parent.text += current.text;
        current = parent;
        isSelfClosing = false;
      },
    },
    {xmlMode: true},
  );
  parser.end(xml);
  return current;
}

export function getChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter(child => child.name === name);
}

/** Empty when `parent` has no such child. */
export function getChildText(parent: XmlElement, name: string): string {
  return parent.children.find(child => child.name === name)?.text ?? '';
}
