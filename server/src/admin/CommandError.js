/** A mistake that the operator can correct. Its message is printed without a stack trace. */
export class CommandError extends Error {
  name = 'CommandError';
}
