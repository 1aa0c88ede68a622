import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { type FixtureBehavior, startFixtureServer } from './fixtureServer';

const COMMANDS = 'ok | delay <milliseconds> | status <200-599> | refuse';

function parseCommand(command: string): FixtureBehavior | undefined {
  const [name, argument = ''] = command.trim().split(/\s+/);
  if (name === 'ok') return {};
  if (name === 'refuse') return { isRefusing: true };
  if (name === 'delay' && /^\d+$/.test(argument)) return { delayMs: Number(argument) };
  if (name === 'status' && /^[2-5]\d\d$/.test(argument)) return { statusCode: Number(argument) };
  return undefined;
}

/** Usage: main.ts [--port 8000] [command]. Each line of standard input is a further command. */
async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { port: { type: 'string', default: '8000' } },
    allowPositionals: true,
  });
  const server = await startFixtureServer(Number(values.port));

  async function runCommand(command: string): Promise<void> {
    const behavior = parseCommand(command);
    if (behavior) {
      await server.setBehavior(behavior);
      console.log(`Behaviour: ${command}`);
    } else {
      console.error(`Unknown command "${command}"; expected ${COMMANDS}`);
    }
  }

  console.log(`Fixture server at ${server.url}. Type a command: ${COMMANDS}`);
  await runCommand(positionals.join(' ') || 'ok');
  for await (const line of createInterface({ input: process.stdin })) {
    await runCommand(line);
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
