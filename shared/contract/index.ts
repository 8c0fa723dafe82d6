import type { z } from 'zod';
import { applicationEndpoints } from './applications';
import { authEndpoints } from './auth';
import { customerEndpoints } from './customers';
import { documentEndpoints } from './documents';
import { homeEndpoints } from './home';
import { loanEndpoints } from './loans';
import { recoveryEndpoints } from './recovery';
import { reportEndpoints } from './reports';
import { syncEndpoints } from './sync';

/** The whole API. The router, the app's client and the OpenAPI document all come from this table. */
export const endpoints = {
  ...authEndpoints,
  ...homeEndpoints,
  ...customerEndpoints,
  ...applicationEndpoints,
  ...loanEndpoints,
  ...recoveryEndpoints,
  ...documentEndpoints,
  ...reportEndpoints,
  ...syncEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

type IdOf<Definition> = Definition extends { path: `${string}:id${string}` } ? { id: string } : { id?: undefined };

type InputOf<Definition, Part extends string> =
  Definition extends Record<Part, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : Partial<Record<Part, undefined>>;

/** What a caller sends. */
export type Call<Name extends EndpointName> = IdOf<Endpoints[Name]> &
  InputOf<Endpoints[Name], 'query'> &
  InputOf<Endpoints[Name], 'body'>;

/** The query or body as a handler gets it, after validation. */
export type Parsed<Name extends EndpointName, Part extends 'query' | 'body'> =
  Endpoints[Name] extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type Reply<Name extends EndpointName> = z.output<Endpoints[Name]['reply']>;
