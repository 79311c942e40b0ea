/** A reason not to start that whoever runs the server can put right. Shown without a stack. */
export class OperatorError extends Error {}

/** The `code` that Node, SQLite and Fastify put on their errors. */
export function codeOf(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}
