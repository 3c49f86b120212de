import { CommandError } from '../admin/CommandError.js';

const MAX_PRINTED_PROBLEMS = 30;

const formatProblem = ({ file, record, field, message }) =>
  [file, record, field, message].filter(Boolean).join(': ');

/** Invalid editor input. The message has one line per problem: file, record, field and cause. */
export class ContentError extends CommandError {
  name = 'ContentError';

  /** @param {{ file?: string, record?: string, field?: string, message: string }[]} problems */
  constructor(problems) {
    const lines = problems.slice(0, MAX_PRINTED_PROBLEMS).map(formatProblem);
    const omittedCount = problems.length - lines.length;
    if (omittedCount > 0) lines.push(`${omittedCount} more problems are not shown.`);
    super([...lines, 'Nothing was changed.'].join('\n'));
    this.problems = problems;
  }
}

export function throwIfProblems(problems) {
  if (problems.length > 0) throw new ContentError(problems);
}
