export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Error messages by code, with `{{name}}` placeholders. The Spanish is model-translated. */
export function defineMessages<Code extends string>(
  messages: Record<Code, Record<Language, string>>,
): Record<Code, Record<Language, string>> {
  return messages;
}
