import { ApiError } from '@/lib/api/errors';
import type { Call, EndpointName } from '@/shared/contract';
import type { Page } from '@/shared/contract/fields';
import { filterKeyOf, keyPrefixOf, searchOf, type ReadRequest } from './cacheKeys';
import type { Ports } from './ports';
import type { Cache } from './store/cache';

const SEARCH_MARK = '~';
const MAX_KEPT_SEARCHES = 30;

const isPage = (reply: unknown): reply is Page<{ id: string }> => Array.isArray((reply as Page<unknown>).items);

function joinPages(first: Page<{ id: string }>, next: Page<{ id: string }>): Page<{ id: string }> {
  // A row that moved down the list between two requests comes twice.
  const known = new Set(first.items.map(({ id }) => id));
  return { ...next, items: [...first.items, ...next.items.filter(({ id }) => !known.has(id))] };
}

/** Fetches reads into the cache. */
export class Replies {
  /** Searches are stored under meaningless names. After a relaunch their rows still feed the offline search. */
  private readonly searchKeys = new Map<string, string>();
  private readonly pagesLoaded = new Map<string, number>();

  constructor(
    private readonly ports: Ports,
    private readonly cache: Cache,
  ) {}

  keyOf(request: ReadRequest): string {
    const search = searchOf(request);
    if (!search) return filterKeyOf(request);
    const identity = `${filterKeyOf(request)}&q=${search}`;
    const { now, newId } = this.ports;
    const key = this.searchKeys.get(identity) ?? `${keyPrefixOf(request.name)}${SEARCH_MARK}${now()}-${newId()}`;
    this.searchKeys.set(identity, key);
    return key;
  }

  /** A list is fetched as far as it was scrolled, so that a refresh does not shorten it. */
  async fetch(request: ReadRequest): Promise<void> {
    const key = this.keyOf(request);
    const asOf = this.ports.now();
    const ticket = this.cache.ticket();
    try {
      let data = await this.call(request);
      for (let pages = 1; isPage(data) && data.next_cursor && pages < (this.pagesLoaded.get(key) ?? 1); pages++) {
        data = joinPages(data, await this.callPage(request, data.next_cursor));
      }
      void this.cache.put([[key, { data, asOf, changedAt: asOf }]], ticket);
    } catch (error) {
      if (error instanceof ApiError && [403, 404].includes(error.status)) void this.cache.remove([key], ticket);
      throw error;
    }
    if (searchOf(request)) void this.forgetOldSearches(request.name, key);
  }

  async fetchMore(request: ReadRequest): Promise<void> {
    const key = this.keyOf(request);
    const cursor = this.cache.peek<Page<unknown>>(key)?.data.next_cursor;
    if (!cursor) return;
    const next = await this.callPage(request, cursor);
    const entry = this.cache.peek<Page<{ id: string }>>(key);
    if (entry?.data.next_cursor !== cursor) return;
    this.pagesLoaded.set(key, (this.pagesLoaded.get(key) ?? 1) + 1);
    void this.cache.put([[key, { ...entry, data: joinPages(entry.data, next) }]]);
  }

  private forgetOldSearches(name: EndpointName, current: string): Promise<void> {
    const others = this.cache.keysOf(keyPrefixOf(name) + SEARCH_MARK).filter((key) => key !== current);
    return this.cache.remove(others.sort().slice(0, -MAX_KEPT_SEARCHES));
  }

  private async callPage(request: ReadRequest, cursor: string): Promise<Page<{ id: string }>> {
    return (await this.call({ ...request, query: { ...request.query, cursor } })) as Page<{ id: string }>;
  }

  private call({ name, id, query }: ReadRequest): Promise<unknown> {
    const given = Object.entries(query ?? {}).filter(([, value]) => value !== '');
    return this.ports.call(name, { id, query: Object.fromEntries(given) } as Call<EndpointName>);
  }
}
