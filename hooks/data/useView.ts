import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { ReadRequest } from '@/lib/offline/cacheKeys';
import { viewOf } from '@/lib/offline/views';
import { Held, type View } from '@/lib/offline/views/held';
import type { Workspace } from '@/lib/offline/workspace';
import type { Day } from '@/shared/days';
import type { Focus } from './useFocus';

export interface ViewState {
  view: View<unknown> | null;
  /** The cache entries that must be read from disk before `view` is right. */
  missing: string[];
}

interface Conditions {
  today: Day;
  isOffline: boolean;
}

const NOTHING: ViewState = { view: null, missing: [] };

/** Works a view out again only when the cache or the outbox has changed, and keeps the parts that are the same. */
function createViewer(
  workspace: Workspace,
  request: ReadRequest | null,
  focus: Focus,
): (conditions: Conditions) => ViewState {
  let inputs: unknown[] = [];
  let state = NOTHING;
  return ({ today, isOffline }) => {
    const current = [workspace.cache.state.getState().revision, workspace.outbox.writes, today, isOffline];
    const isUnchanged = current.every((input, index) => input === inputs[index]);
    // A screen that is covered keeps what it has, and catches up when it shows again.
    if (!request || isUnchanged || (state.view && !focus.isInView())) return state;
    inputs = current;
    const held = new Held(workspace, today, isOffline);
    const view = viewOf(held, request, workspace.replies.keyOf(request));
    state = replaceEqualDeep(state, { view: held.missing.length > 0 ? state.view : view, missing: held.missing });
    return state;
  };
}

/** `request` must keep its identity for as long as it is the same. */
export function useView(
  workspace: Workspace,
  request: ReadRequest | null,
  focus: Focus,
  conditions: Conditions,
): ViewState {
  const read = useMemo(() => createViewer(workspace, request, focus), [workspace, request, focus]);
  const subscribe = useMemo(
    () => (onChange: () => void) => {
      const subscriptions = [
        workspace.cache.state.subscribe(onChange),
        workspace.outbox.state.subscribe(onChange),
        focus.watch(onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [workspace, focus],
  );
  const state = useSyncExternalStore(subscribe, () => read(conditions));

  useEffect(() => void workspace.cache.load(state.missing), [workspace, state.missing]);
  useEffect(() => {
    if (request) workspace.cache.markViewed(workspace.replies.keyOf(request));
  }, [workspace, request]);
  return state;
}
