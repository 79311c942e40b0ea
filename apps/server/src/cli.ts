import { Command, InvalidArgumentError } from 'commander';
import { version } from '../package.json';
import type { DemoOptions } from './demo/run-demo';
import { codeOf, OperatorError } from './operator-error';

export async function main(argv: string[], productRoot: string): Promise<void> {
  const program = new Command('ems-chart')
    .description('Patient care charting for ambulance crews: the server, tablet app and console.')
    .version(version);

  program
    .command('demo')
    .description('run the server with a demo agency, on this computer only')
    .option('--port <number>', 'port to listen on; 0 picks a free one', parsePort, 8080)
    .option('--data <dir>', 'folder for the database', './demo-data')
    .option('--key-file <file>', 'database key (default: <dir>.key, beside the folder)')
    .action(async (options: DemoOptions) => {
      // Loaded here, so that --help need not wait for the server.
      const { runDemo } = await import('./demo/run-demo');
      await runDemo(options, productRoot);
    });

  try {
    await program.parseAsync(argv);
  } catch (error) {
    // An error with a code is the system's word on a folder, port or disk, and explains itself.
    if (!(error instanceof OperatorError) && codeOf(error) === undefined) throw error;
    program.error(`error: ${(error as Error).message}`);
  }
}

function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}
