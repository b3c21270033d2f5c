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

// The default interpolation rescans inserted values, which would corrupt a name containing "%{…}".
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );

// A lookup allocates a dozen objects, and a tap or a table repeats the same few keys.
const constantTexts = new Map<TranslationKey, string>();

export function translate(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  if (values !== undefined) {
    return i18n.t(key, values);
  }
  const text: string = constantTexts.get(key) ?? i18n.t(key);
  constantTexts.set(key, text);
  return text;
}
