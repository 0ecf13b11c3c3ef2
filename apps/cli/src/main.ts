import { CommanderError } from 'commander';
import { createProgram } from './program';

const USAGE_ERROR = 2;

function exitCodeFor(error: unknown): number {
  // Commander has printed its own message, or the help that was asked for.
  if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : USAGE_ERROR;
  if (!(error instanceof Error)) throw error;
  const isDebugging = process.env.LOG_LEVEL?.toLowerCase() === 'debug';
  console.error(isDebugging ? error : `error: ${error.message.split('\n')[0]}`);
  return 'exitCode' in error && typeof error.exitCode === 'number' ? error.exitCode : 1;
}

// A Bluetooth binding keeps its socket open, and would keep the process alive.
process.exit(
  await createProgram()
    .parseAsync()
    .then(() => 0, exitCodeFor),
);
