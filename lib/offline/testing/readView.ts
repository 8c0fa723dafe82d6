import type { Call, EndpointName, Reply } from '@/shared/contract';
import { viewOf } from '../views';
import { Held, type View } from '../views/held';
import type { Workspace } from '../workspace';

/** What a screen would show once everything that it needs has been read from disk. */
export async function readView<Name extends EndpointName>(
  workspace: Workspace,
  name: Name,
  call: Call<Name>,
  isOffline = true,
): Promise<View<Reply<Name>> | null> {
  const request = { ...(call as object), name };
  for (;;) {
    const held = new Held(workspace, workspace.viewer.calendar.dayOf(workspace.ports.now()), isOffline);
    const view = viewOf(held, request, workspace.replies.keyOf(request));
    if (held.missing.length === 0) return view as View<Reply<Name>> | null;
    await workspace.cache.load(held.missing);
  }
}
