import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { normalizeEmail } from '../auth/users.js';

function createParser(schema, expectation) {
  return (value) => {
    const { success, data } = schema.safeParse(value.trim());
    if (!success) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return data;
  };
}

export const parseName = createParser(z.string().min(1).max(200), '1 to 200 characters');
export const parseId = createParser(z.guid(), 'an organisation id from list-organisations');
export const parseDate = createParser(z.iso.date().regex(/^[1-9]/), 'a date as YYYY-MM-DD');
export const parseEmail = createParser(z.email().transform(normalizeEmail), 'an email address');

/** Returns an option that takes one of `choices` in any case. */
export function createChoiceOption(flags, choices) {
  const parseChoice = createParser(
    z.string().toLowerCase().pipe(z.enum(choices)),
    `one of ${choices.join(', ')}`,
  );
  return new Option(flags, choices.join(', ')).argParser(parseChoice);
}
