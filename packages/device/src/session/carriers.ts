import type { Base } from '../base';
import type { Backend, Call } from '../server/backend';
import type { Failure, Reply } from '../server/reply';
import { hasExpired, isSameUser, type AccountRecord } from './account-record';
import type { Accounts } from './accounts';
import type { AuthService } from './auth-service';
import type { Gate } from './gate';
import type { Tokens, TokenVault } from './token-vault';

export const paused = { kind: 'paused', message: 'Enter your password to resume uploads' } as const;

/** Why a call made for an agency brought no answer to use. */
export type Shortfall = Failure | typeof paused;
export type CarriedReply<T> = Reply<T> | typeof paused;

type Refused = Extract<Failure, { kind: 'refused' }>;

const isUnauthorized = (reply: Reply<unknown>): reply is Refused & { status: 401 } =>
  reply.kind === 'refused' && reply.status === 401;

export const isRevocation = (reply: Reply<unknown>): boolean =>
  reply.kind === 'refused' && reply.problem.code === 'accessRevoked';

interface Parts extends Base {
  accounts: Accounts;
  auth: AuthService;
  backend: Backend;
  gate: Gate;
  vault: TokenVault;
}

/** Makes an agency's calls with the tokens of one of its users, locked or not, and of nobody else. */
export class Carriers {
  private readonly refreshing = new Map<string, Promise<Shortfall | undefined>>();

  constructor(private readonly parts: Parts) {}

  existFor(agencyId: string): boolean {
    return this.parts.accounts.inAgency(agencyId).some((account) => !account.needsPassword);
  }

  /** Tries the preferred user, then whoever is at the tablet, then their colleagues. */
  async call<T>(agencyId: string, call: Call<T>, preferredId?: string): Promise<CarriedReply<T>> {
    const { accounts, gate } = this.parts;
    const rank = (account: AccountRecord): number =>
      account.userId === preferredId ? 0 : isSameUser(gate.session, account) ? 1 : 2;
    const candidates = accounts.inAgency(agencyId).filter((account) => !account.needsPassword);
    for (const account of candidates.sort((a, b) => rank(a) - rank(b))) {
      const reply = await this.callAs(account, call);
      if (reply.kind !== 'paused') return reply;
    }
    return paused;
  }

  async revoke(account: AccountRecord): Promise<void> {
    const { accounts, gate } = this.parts;
    try {
      await accounts.update(account, { isRevoked: true, needsPassword: true });
    } finally {
      if (isSameUser(gate.session, account)) gate.lock();
    }
  }

  private async callAs<T>(
    account: AccountRecord,
    call: Call<T>,
    mayRefresh = true,
  ): Promise<CarriedReply<T>> {
    const tokens = await this.parts.vault.read(account);
    if (!tokens) {
      await this.parts.accounts.update(account, { needsPassword: true });
      return paused;
    }
    const reply = await this.parts.backend.call(call, { accessToken: tokens.accessToken });
    if (!isUnauthorized(reply)) return reply;
    const shortfall =
      mayRefresh && !isRevocation(reply)
        ? await this.refreshOnce(account, tokens)
        : await this.endSession(account, tokens, reply);
    return shortfall ?? this.callAs(account, call, false);
  }

  /** Single-flight, because the server takes a token used twice for a stolen one. */
  private refreshOnce(account: AccountRecord, used: Tokens): Promise<Shortfall | undefined> {
    const { refreshToken } = used;
    const flight =
      this.refreshing.get(refreshToken) ??
      this.refresh(account, used).finally(() => this.refreshing.delete(refreshToken));
    this.refreshing.set(refreshToken, flight);
    return flight;
  }

  private async refresh(account: AccountRecord, used: Tokens): Promise<Shortfall | undefined> {
    const { accounts, auth, gate, time, vault } = this.parts;
    if (await this.wereReplaced(account, used)) return undefined;
    const reply = await auth.refresh(used.refreshToken);
    if (reply.kind === 'refused') return this.endSession(account, used, reply);
    if (reply.kind !== 'ok') return reply;
    if (!(await vault.rotate(account, used, reply.value))) return undefined;
    // Once the 72 hours have run out, finding a network is not enough to open stored charts again.
    const isAtWork = gate.access === 'open' && isSameUser(gate.session, account);
    const isExtended = isAtWork || !hasExpired(account, time.now());
    const { user, agency } = reply.value;
    await accounts.update(account, {
      user,
      agency,
      ...(isExtended && { lastOnlineAuthAt: time.now() }),
    });
    return undefined;
  }

  /** Undefined when the refused tokens are no longer the user's, so the call is worth repeating. */
  private async endSession(
    account: AccountRecord,
    used: Tokens,
    reply: Refused,
  ): Promise<Shortfall | undefined> {
    if (await this.wereReplaced(account, used)) return undefined;
    if (isRevocation(reply)) await this.revoke(account);
    else await this.parts.accounts.update(account, { needsPassword: true });
    return paused;
  }

  private async wereReplaced(account: AccountRecord, used: Tokens): Promise<boolean> {
    return (await this.parts.vault.read(account))?.refreshToken !== used.refreshToken;
  }
}
