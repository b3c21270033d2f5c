const MAX_SUGGESTION_COUNT = 20;

/** The distinct `names` that contain `text`, in their given order. Letter case is ignored. */
export function listSuggestions(
  names: readonly string[],
  text: string,
): string[] {
  const query = text.trim().toLowerCase();
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = name.toLowerCase();
    if (key !== '' && key.includes(query) && !namesByKey.has(key)) {
      namesByKey.set(key, name);
    }
  }
  return [...namesByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
