import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { z } from 'zod';
import { CommandError } from './admin/CommandError.js';

const webUrl = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(8).default(10),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: webUrl,
  BILLING_PORTAL_URL: webUrl,
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const HTTP_SERVER_VARIABLES = { SMTP_URL: true, MAIL_FROM: true, PUBLIC_URL: true, BILLING_PORTAL_URL: true };

/** Parses the file `server/<name>`; a missing file has no variables. */
export function readEnvironmentFile(name) {
  const url = new URL(`../${name}`, import.meta.url);
  return existsSync(url) ? parse(readFileSync(url)) : {};
}

/** Returns the process's environment over the variables of `server/.env`. */
export function readEnvironment() {
  return { ...readEnvironmentFile('.env'), ...process.env };
}

/**
 * Validates the settings in `environment`. With `isDatabaseOnly`, only DATABASE_URL is required.
 * @throws {CommandError} naming each variable that is missing or invalid
 */
export function loadConfig(environment, { isDatabaseOnly = false } = {}) {
  const schema = isDatabaseOnly ? environmentSchema.partial(HTTP_SERVER_VARIABLES) : environmentSchema;
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      environment[name] ? `${name} is invalid (${message})` : `${name} is not set`,
    );
    throw new CommandError(`${problems.join('; ')}. See server/.env.example.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    port: data.PORT,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    billingPortalUrl: data.BILLING_PORTAL_URL,
    trustProxyHops: data.TRUST_PROXY_HOPS,
    logLevel: data.LOG_LEVEL,
  };
}
