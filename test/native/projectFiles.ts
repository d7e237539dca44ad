import { DOMParser } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';

export const readText = (path: string) => readFileSync(path, 'utf8');
export const readJson = (path: string) => JSON.parse(readText(path));

/** Throws on malformed XML, which the parser only logs by default. */
export function parseXml(text: string) {
  const handleError = (_level: string, message: string) => {
    throw new SyntaxError(message);
  };
  return new DOMParser({ errorHandler: handleError }).parseFromString(text, 'text/xml');
}

export const readXml = (path: string) => parseXml(readText(path));

/** Returns the attributes of each `tagName` element under `parent`. */
export function listAttributes(parent: Document | Element, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName), element =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}
