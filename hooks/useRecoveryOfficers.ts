import { useEffect, useEffectEvent } from 'react';
import type { Colleague } from '@/shared/contract/auth';
import { MAX_PAGE_SIZE, type Page } from '@/shared/contract/fields';
import { useList, type List } from './data';

/** Everyone who can be given a loan or an action. */
export function useRecoveryOfficers(): List<Page<Colleague>> {
  const list = useList('listUsers', { query: { role: 'recovery', limit: MAX_PAGE_SIZE } });
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => loadMore(), [list.data?.next_cursor]);
  return list;
}
