import {I18n} from 'i18n-js';

import {en} from './en';

/** Dotted paths to strings and to `{one, other}` plural forms. */
type KeyPaths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends
    string | {one: string; other: string}
    ? `${Key}`
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({en});

type TranslationValues = Record<string, string | number>;

// The default interpolation rescans inserted values, which would corrupt a name containing "%{…}".
function insertValues(template: string, values: TranslationValues): string {
  return template.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );
}
i18n.interpolate = (_i18n, template, values) => insertValues(template, values);

// A lookup allocates a dozen objects, and a tap or a table repeats the same few keys.
const templates = new Map<TranslationKey, unknown>();

export function translate(
  key: TranslationKey,
  values?: TranslationValues,
): string {
  if (!templates.has(key)) {
    templates.set(key, i18n.get(key));
  }
  const template = templates.get(key);
  // Plural forms depend on `values.count`.
  if (typeof template !== 'string') {
    return i18n.t(key, values);
  }
  return values ? insertValues(template, values) : template;
}
