import type { Calendar } from '@/shared/calendar';
import type { EndpointName, Endpoints, Parsed, Reply } from '@/shared/contract';
import type { User } from '@/shared/contract/auth';
import type { Day, Instant } from '@/shared/days';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Settings } from '../settings';

/** Who is asking, and when. Storage functions take this where they need more than the database. */
export interface Scope {
  /** For a write, its transaction. */
  db: Db;
  user: User;
  now: Instant;
  today: Day;
  calendar: Calendar;
  settings: Settings;
}

export type Request<Name extends EndpointName> = Omit<Scope, 'user'> & {
  user: Endpoints[Name]['access'] extends 'public' ? undefined : User;
  /** The `:id` of the path. */
  id: string;
  query: Parsed<Name, 'query'>;
  body: Parsed<Name, 'body'>;
  context: Context;
  /** The caller's address and token. */
  client: { address: string; token: string };
  /** Runs once the write is committed, and not when it is replayed. */
  afterCommit(callback: () => void): void;
};

export class FileReply {
  constructor(
    readonly bytes: Uint8Array,
    readonly fileName: string,
  ) {}
}

type Result<Name extends EndpointName> = Endpoints[Name] extends { produces: string } ? FileReply : Reply<Name>;

export interface Route {
  name: EndpointName;
  handle(request: never): unknown;
}

/** Ties a handler to its entry in the contract, which gives the path, the roles and the types. */
export function route<Name extends EndpointName>(
  name: Name,
  handle: (request: Request<Name>) => Result<Name> | Promise<Result<Name>>,
): Route {
  return { name, handle };
}
