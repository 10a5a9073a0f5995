import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

const PNG_WITH_ALPHA = 6;

export const pathOf = file => join(__dirname, '../..', file);

export const readText = file => readFileSync(pathOf(file), 'utf8');

export const filesUnder = folder =>
  readdirSync(pathOf(folder), { recursive: true }).map(
    file => `${folder}/${file}`,
  );

/** Throws on XML that isn't well formed. */
export function readXml(file) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(file), 'text/xml');
}

/** The attributes of every `tag` element below `node`. */
export function attributesOf(node, tag) {
  return Array.from(node.getElementsByTagName(tag), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
  );
}

export function readPngHeader(file) {
  const bytes = readFileSync(pathOf(file));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] === PNG_WITH_ALPHA,
  };
}
