/** "Falcons · 2026". Falsy details are omitted. */
export function joinDetails(
  details: readonly (string | false | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}
