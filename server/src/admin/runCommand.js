import { describeDatabaseProblem } from '../database/errors.js';
import { HttpError } from '../http/HttpError.js';
import { CommandError } from './CommandError.js';

/** Runs a command-line entry point. An expected failure prints its message, anything else its stack trace. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    // The message of a file system error already names the cause and the path.
    const isExpected =
      error instanceof CommandError || error instanceof HttpError || (error.syscall && error.path);
    console.error(isExpected ? error.message : (describeDatabaseProblem(error) ?? error));
    process.exitCode = 1;
  }
}
