import removeAccents from 'remove-accents';

/** Keeps three parts of three-byte characters within the 255-byte limit of phone file systems. */
const MAX_PART_LENGTH = 26;

function cleanPart(part: string): string {
  const text = Array.from(removeAccents(part))
    .slice(0, MAX_PART_LENGTH)
    .join('');
  return text
    .replace(/[^A-Za-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** Joins `parts` with hyphens, keeping only letters and digits: upload forms reject quotes and brackets. */
export function formatFileName(
  parts: readonly string[],
  extension: string,
): string {
  return `${parts.map(cleanPart).filter(Boolean).join('-')}.${extension}`;
}
