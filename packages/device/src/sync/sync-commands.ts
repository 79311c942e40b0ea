import { readWaitingAuthors } from '../charts/list-rows';
import type { SyncCommands } from '../commands';
import type { Parts } from '../parts';
import { Refusal } from '../refusal';
import type { Shortfall } from '../session/carriers';
import { UNSYNCED_CHARTS_REMAIN } from '../session/sign-out';
import { checkReceipts } from './receipt-check';
import { requeueFailed } from './retry-failed';
import type { SyncEngine } from './sync-engine';

export function syncCommands(parts: Parts, engine: SyncEngine): SyncCommands {
  const { gate, store } = parts;

  function refuseIfShort(shortfall: Shortfall | undefined): void {
    if (shortfall?.kind === 'unreachable') void engine.connectivity.probe();
    if (shortfall) throw new Refusal(shortfall.message);
  }

  return {
    async retryNow() {
      // A failed write here shows as the storage problem, and must not stop what is queued.
      if (gate.session) await requeueFailed(parts, gate.session.agencyId).catch(() => {});
      await engine.run('all');
    },

    runDue: () => engine.run('due'),

    networkChanged(isConnected) {
      void (isConnected ? engine.run('afresh') : engine.connectivity.probe());
    },

    async refreshLists() {
      refuseIfShort(await parts.lists.download(gate.requireUnlocked().agencyId, 'whole'));
    },

    async clearCache() {
      const { agencyId } = gate.requireOpen();
      if ((await store.read(readWaitingAuthors)).length > 0) {
        throw new Refusal(UNSYNCED_CHARTS_REMAIN);
      }
      refuseIfShort(await engine.betweenRounds(() => checkReceipts(parts, agencyId, 'all')));
      void engine.run('due');
    },
  };
}
