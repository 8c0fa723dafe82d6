import { z } from 'zod';
import type { EndpointName } from '@/shared/contract';
import { endpointOf, type LooseCall } from './requests';

/** A place in a call, such as `['body', 'collateral', '0', 'value']`. */
export type Path = string[];

export interface Field {
  path: Path;
  /** As an error reply names it. */
  name: string;
  /** What the valid call has there. */
  value: unknown;
}

function fieldsUnder(value: unknown, above: Path): Field[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, member]) => {
    const path = [...above, key];
    return [{ path, name: path.slice(1).join('.'), value: member }, ...fieldsUnder(member, path)];
  });
}

/** Every field of a call's query and body, at any depth. */
export function fieldsOf({ query, body }: LooseCall): Field[] {
  return [...fieldsUnder(query, ['query']), ...fieldsUnder(body, ['body'])];
}

/** A copy with one field changed. A field inside one that is no longer an object is left alone. */
export function withValue<Tree>(tree: Tree, [key, ...rest]: Path, value: unknown): Tree {
  if (key === undefined) return value as Tree;
  if (!Array.isArray(tree) && (tree as object | null)?.constructor !== Object) return tree;
  const changed = withValue((tree as Record<string, unknown>)[key], rest, value);
  return Object.assign(Array.isArray(tree) ? [] : {}, tree, { [key]: changed });
}

function namesIn(schema: z.core.JSONSchema._JSONSchema | undefined, above: Path): string[] {
  if (typeof schema !== 'object') return [];
  const members = Object.entries({ ...schema.properties, ...(schema.items && { 0: schema.items }) });
  return [
    ...(schema.anyOf ?? []).flatMap((choice) => namesIn(choice, above)),
    ...members.flatMap(([key, member]) => [[...above, key].join('.'), ...namesIn(member as never, [...above, key])]),
  ];
}

/** Every field that the contract gives the endpoint. */
export function declaredFields(name: EndpointName): string[] {
  const { query, body } = endpointOf(name);
  return [query, body].flatMap((schema) =>
    namesIn(schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), []),
  );
}
