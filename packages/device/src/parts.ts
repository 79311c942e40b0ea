import type { Base } from './base';
import { ChartList } from './charts/chart-list';
import { OpenCharts } from './charts/open-charts';
import { Lists } from './lists/lists';
import { MostUsed } from './lists/most-used';
import type { Platform } from './platform';
import { Backend } from './server/backend';
import type { AccountRecord } from './session/account-record';
import { Accounts } from './session/accounts';
import { httpAuthService, type AuthService } from './session/auth-service';
import { Carriers } from './session/carriers';
import { Gate, type StoredSession } from './session/gate';
import { TokenVault } from './session/token-vault';
import { Signal } from './signal';

/** The device's long-lived pieces, which its commands and its sync rounds work on. */
export interface Parts extends Base {
  accounts: Accounts;
  auth: AuthService;
  backend: Backend;
  carriers: Carriers;
  chartList: ChartList;
  gate: Gate;
  lists: Lists;
  mostUsed: MostUsed;
  openCharts: OpenCharts;
  queued: Signal;
  vault: TokenVault;
}

interface Stored {
  accounts: AccountRecord[];
  session: StoredSession | undefined;
}

export function assembleParts(
  base: Base,
  platform: Platform,
  stored: Stored,
  authService: AuthService | undefined,
): Parts {
  const accounts = new Accounts(base, stored.accounts);
  const gate = new Gate(base, accounts, stored.session);
  const backend = new Backend(base, platform.fetch);
  const auth = authService ?? httpAuthService(backend);
  const vault = new TokenVault(platform.secrets, base.state);
  const access = { ...base, accounts, auth, backend, gate, vault };
  const online = { ...access, carriers: new Carriers(access) };
  const charts = {
    ...online,
    chartList: new ChartList(online),
    lists: new Lists(online),
    mostUsed: new MostUsed(base.store, gate),
    queued: new Signal(),
  };
  return { ...charts, openCharts: new OpenCharts(charts) };
}
