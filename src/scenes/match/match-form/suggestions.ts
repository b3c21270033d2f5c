const MAX_SUGGESTION_COUNT = 20;

/** The distinct `names` that contain `text`, in their given order. Letter case is ignored. */
export function listSuggestions(
  names: readonly string[],
  text: string,
): string[] {
  // A chosen suggestion keeps the others in view, so that a wrong tap is easy to correct.
  const query = names.includes(text) ? '' : text.trim().toLowerCase();
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = name.toLowerCase();
    if (key !== '' && key.includes(query) && !namesByKey.has(key)) {
      namesByKey.set(key, name);
    }
  }
  return [...namesByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
