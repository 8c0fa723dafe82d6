import { StorageError } from '../errors';
import type { TabMessage, Tabs } from '../ports';

const channel = new BroadcastChannel('credit-risk');

export const tabs: Tabs = {
  async exclusive(lock, task) {
    // Locks, like encryption, exist only on HTTPS and localhost.
    if (!window.isSecureContext) throw new StorageError('insecure');
    return navigator.locks.request(`credit-risk/${lock}`, task);
  },
  announce: (message) => channel.postMessage(message),
  listen(listener) {
    const receive = (event: MessageEvent<TabMessage>): void => listener(event.data);
    channel.addEventListener('message', receive);
    return () => channel.removeEventListener('message', receive);
  },
};
