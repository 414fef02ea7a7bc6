type OptionalText = string | false | null | undefined;

/** Joins the parts that are present for display: "Direct · 380 m walk". */
export function joinParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present for a screen reader label. */
export function joinSpokenParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** "A", "A and B" or "A, B and C". */
export function joinWithAnd(items: string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}
