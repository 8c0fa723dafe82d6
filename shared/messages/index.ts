import type { Language } from './define';
import { documentMessages } from './documents';
import { generalMessages } from './general';
import { lendingMessages } from './lending';
import { recoveryMessages } from './recovery';

const messages = { ...generalMessages, ...lendingMessages, ...recoveryMessages, ...documentMessages };

export type MessageCode = keyof typeof messages;
export type MessageParams = Record<string, string | number>;

export function isMessageCode(text: string): text is MessageCode {
  return Object.hasOwn(messages, text);
}

export function messagesIn(language: Language): Record<MessageCode, string> {
  const texts = Object.entries(messages).map(([code, wording]) => [code, wording[language]]);
  return Object.fromEntries(texts) as Record<MessageCode, string>;
}

/** The API and the command line speak English. The app translates by code. */
export function englishMessage(code: MessageCode, params: MessageParams = {}): string {
  return messages[code].en.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params[name] ?? ''));
}
