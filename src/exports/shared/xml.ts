import XmlBuilder from 'fast-xml-builder';

/** XML 1.0 cannot represent control characters, even escaped. */
export function replaceControlCharacters(text: string): string {
  return text.replace(/[^\u0020-\ufffd]/g, ' ');
}

/** A number needs no cleaning, and the builder does not search it for characters to escape. */
const cleanValue = (_name: string, value: unknown): string | number =>
  typeof value === 'number' ? value : replaceControlCharacters(String(value));

const builder = new XmlBuilder({
  attributeNamePrefix: '',
  attributesGroupName: 'attributes',
  ignoreAttributes: false,
  format: true,
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
  tagValueProcessor: cleanValue,
  attributeValueProcessor: cleanValue,
});

/** Keys are element names, an array repeats its element, and the key `attributes` holds an element's attributes. */
export function buildXml(document: object): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(document)}`;
}
