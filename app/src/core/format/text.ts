type OptionalText = string | null | undefined | false;

/** Joins the non-empty `parts` for display: "Sales · S-1042". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.flatMap((part) => (part ? isolateDirection(part) : [])).join(' · ');
}

/** Joins the non-empty `parts` into one sentence for a screen reader. */
export function joinSpoken(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u202b\u202e\u2067]/;

/** Keeps right-to-left `text` from reordering the figures beside it. */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
