import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { vi } from 'vitest';
import type { TestUser } from '../../testing';

/** A PDF's text, with single spaces, and where each piece of it stands. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const pieces = items
      .filter((item) => 'str' in item)
      .map(({ str, transform, width, hasEOL }) => ({ str, x: transform[4], y: transform[5], width, hasEOL }));
    const text = pieces.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pages.push({ pieces: pieces.filter(({ str }) => str.trim()), text: text.replace(/\s+/g, ' ') });
  }
  await pdf.destroy();
  return { pages, text: pages.map((page) => page.text).join(' ') };
}

/** Polls as the app does, only faster. */
export function settled(user: TestUser, id: string) {
  const poll = async () => {
    const document = await user.call('getDocument', { id });
    return document.status !== 'generating' && document;
  };
  return vi.waitUntil(poll, { timeout: 60_000, interval: 50 });
}

export async function fileOf(user: TestUser, id: string) {
  await settled(user, id);
  return (await user.call('getDocumentFile', { id })) as Buffer;
}

export const pdfOf = async (user: TestUser, id: string) => readPdf(await fileOf(user, id));
