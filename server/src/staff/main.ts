import { runCommand } from './command/run';

process.exitCode = await runCommand(process.argv.slice(2));
