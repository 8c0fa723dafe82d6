import { describe, expect, it } from 'vitest';
import { en } from './locales/en';
import { es } from './locales/es';

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const shapeOf = (locale) => Object.fromEntries(flatten(locale).map(([key, text]) => [key, placeholdersOf(text)]));

describe('the locales', () => {
  it('have the same keys, each with the same placeholders', () => {
    expect(shapeOf(es)).toEqual(shapeOf(en));
  });

  it('have no blank text', () => {
    expect([...flatten(en), ...flatten(es)].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('give every plural both of its forms', () => {
    const keys = flatten(en).map(([key]) => key);
    const stemsOf = (suffix) => keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
    expect(stemsOf('_other')).toEqual(expect.arrayContaining(stemsOf('_one')));
  });
});
