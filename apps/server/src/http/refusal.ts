import { problems, type ProblemCode } from '@ems/protocol';

const MAX_CAUSES_SHOWN = 5;

/** Thrown to answer a request with one of the listed problems. */
export class Refusal extends Error {
  readonly status: number;

  /** Causes name fields and rules, never what was entered. */
  constructor(
    readonly code: ProblemCode,
    cause: string | string[] = [],
  ) {
    const { status, message } = problems[code];
    const causes = [cause].flat();
    super(causes.length > 0 ? `${message}: ${listCauses(causes)}` : message);
    this.status = status;
  }

  get body(): { code: ProblemCode; message: string } {
    return { code: this.code, message: this.message };
  }
}

function listCauses(causes: string[]): string {
  const shown = causes.slice(0, MAX_CAUSES_SHOWN);
  const more = causes.length - shown.length;
  return [...shown, ...(more > 0 ? [`and ${more} more`] : [])].join('; ');
}
