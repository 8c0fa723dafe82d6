import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { filterKeyOf } from '@/lib/offline/cacheKeys';
import type { EndpointName, Reply } from '@/shared/contract';
import type { Page } from '@/shared/contract/fields';
import { useRead, useRequest, type Read, type ReadArguments } from './useRead';
import { useOnline, useOpenAccount } from './useSession';

export type ListName = { [Name in EndpointName]: Reply<Name> extends Page<unknown> ? Name : never }[EndpointName];

export type List<Data> = Read<Data> & {
  items: Data extends Page<infer Item> ? Item[] : never;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
};

const NO_ITEMS: never[] = [];

/** A read whose pages add up. While a new search loads, the rows of the last one stay. */
export function useList<Name extends ListName>(name: Name, ...parameters: ReadArguments<Name>): List<Reply<Name>> {
  const { workspace, queries } = useOpenAccount();
  const isOnline = useOnline();
  const request = useRequest(name, parameters[0]);
  const filters = filterKeyOf(request);
  const current = useRead(name, ...parameters) as Read<Reply<Name> & Page<unknown>>;

  const [shown, setShown] = useState({ filters, data: current.data });
  if (current.data && (current.data !== shown.data || filters !== shown.filters))
    setShown({ filters, data: current.data });
  const previous = current.status === 'loading' && shown.filters === filters ? shown.data : undefined;
  const read: typeof current = previous ? { ...current, status: 'ready', data: previous, isRefreshing: true } : current;

  const more = useMutation({ mutationFn: () => workspace.replies.fetchMore(request), networkMode: 'always' }, queries);
  const hasMore = isOnline && Boolean(current.data?.next_cursor);
  const loadMore = (): void => {
    if (hasMore && !more.isPending) more.mutate();
  };
  const items = (read.data?.items ?? NO_ITEMS) as List<Reply<Name>>['items'];
  return { ...read, items, hasMore, isLoadingMore: more.isPending, loadMore };
}
