/** A line of short facts, leaving out those that are missing: "Term loan · grade 4". */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
