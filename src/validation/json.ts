/** Returns undefined for malformed JSON, so that the caller's schema rejects it like any wrong shape. */
export function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
