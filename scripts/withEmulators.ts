import { runWithTestBackend } from './support/backend';
import { runCommand, runScript } from './support/processes';

runScript(() => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: withEmulators.ts <command> [argument...]');
  return runWithTestBackend(() => runCommand(command, args));
});
