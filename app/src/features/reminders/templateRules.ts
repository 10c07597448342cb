import { z } from 'zod';

export const PLACEHOLDERS = ['party', 'amount', 'company', 'date'] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];
export type PlaceholderValues = Record<Placeholder, string>;

export const MAX_NAME_LENGTH = 40;
export const MAX_BODY_LENGTH = 480;

const PLACEHOLDER_PATTERN = /\{[^{}]*\}/g;

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function defineText(maxLength: number, emptyMessage: string) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`);
}

export const templateInputSchema = z.object({
  name: defineText(MAX_NAME_LENGTH, 'Enter a name.'),
  body: defineText(MAX_BODY_LENGTH, 'Enter a message.'),
});
export type TemplateInput = z.infer<typeof templateInputSchema>;

/** Accepts "{ Party }" too, because phone keyboards add capitals and spaces. */
function parsePlaceholder(token: string): Placeholder | undefined {
  const name = token.slice(1, -1).trim().toLowerCase();
  return PLACEHOLDERS.find((placeholder) => placeholder === name);
}

/** Replaces in one pass, so a value that looks like a placeholder stays as it is. */
export function fillTemplate(body: string, values: PlaceholderValues): string {
  return body.replace(PLACEHOLDER_PATTERN, (token) => {
    const placeholder = parsePlaceholder(token);
    return placeholder ? values[placeholder] : token;
  });
}

export function findUnknownPlaceholder(body: string): string | undefined {
  return body.match(PLACEHOLDER_PATTERN)?.find((token) => !parsePlaceholder(token));
}
