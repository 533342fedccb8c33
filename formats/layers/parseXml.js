/** An element is `{ name, attributes, children, text }`. Its name has no namespace prefix. */
import { DecodeUTF8 } from 'fflate';
import { SaxesParser } from 'saxes';
import { pushChunks } from '../byteChunks.js';
import { LayerFileError } from './layerErrors.js';

/** Returns the children of `element` that are named `name`. */
export function listChildren(element, name) {
  return element.children.filter((child) => child.name === name);
}

/** Returns the text of each child of `element` that has one of `names`, by name. */
export function getChildTexts(element, names) {
  const children = element.children.filter((child) => names.includes(child.name));
  return Object.fromEntries(children.map((child) => [child.name, child.text]));
}

function createParser(formatName, handlers) {
  const handlersByName = new Map(Object.entries(handlers));
  const parser = new SaxesParser({ position: false });
  const ancestors = [];
  let element = { children: [], text: '' };

  function appendText(text) {
    element.text += text;
  }

  parser.on('opentag', ({ name, attributes }) => {
    ancestors.push(element);
    element = { name: name.slice(name.indexOf(':') + 1), attributes, children: [], text: '' };
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const parent = ancestors.pop();
    const handleElement = handlersByName.get(element.name);
    if (handleElement) handleElement(element);
    else parent.children.push(element);
    element = parent;
  });
  parser.on('error', (error) => {
    throw new LayerFileError('invalid_text', { formatName, cause: error });
  });
  return parser;
}

/**
 * Parses as a stream, because building a DOM blocks the screen for about a second per megabyte.
 *
 * @param {Uint8Array} bytes - XML in UTF-8
 * @param {object} options
 * @param {string} options.formatName - named in the error message
 * @param {Object<string, Function>} options.handlers - by element name; each gets the complete element, which is then
 *   left out of its parent's children
 * @param {() => Promise<void>} options.yieldToUi
 */
export async function parseXml(bytes, { formatName, handlers, yieldToUi }) {
  const parser = createParser(formatName, handlers);
  let isAtStart = true;
  const decoder = new DecodeUTF8((text) => {
    // Some programs write a blank line before the XML declaration.
    parser.write(isAtStart ? text.trimStart() : text);
    isAtStart = false;
  });

  await pushChunks(decoder, bytes, yieldToUi);
  parser.close();
}
