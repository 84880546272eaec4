/** Joins the short facts of a caption, skipping those that do not apply. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
