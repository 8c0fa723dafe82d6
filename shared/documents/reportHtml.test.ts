import { expect, it } from 'vitest';
import { facts, heading, paragraph } from './content';
import { reportHtml } from './reportHtml';

it('keeps markup as text everywhere in the page', () => {
  const text = '"><img src=x>';
  const head = { language: text, institution: text, title: text, reference: text, date: text, pageLabel: text };
  const bars = { type: 'bars', bars: [{ label: text, value: text, length: 0.25 }] };
  const html = reportHtml({ ...head, blocks: [heading(text), paragraph(text), facts([[text, text]]), bars] });
  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&#34;&#62;&#60;img src=x&#62;</h1>');
  expect(html).toContain('width:25.0%');
});
