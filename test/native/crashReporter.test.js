import * as Sentry from '@sentry/react-native';

import { ApiError } from '../../app/api/ApiError.js';
import { createCrashReporter } from '../../app/native/crashReporter.js';

const DSN = 'https://key@sentry.invalid/1';
const SECRETS = ['TR-4471', 'Hauptstrasse', 'dispatch', 'secret-token'];

// The real SDK runs; only its network call is replaced.
const fetchMock = jest.fn();

// As on a phone. Without Hermes the SDK would replace the global Promise.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

const getSentText = async () => {
  await jest.runOnlyPendingTimersAsync();
  return fetchMock.mock.calls.map(([, { body }]) => body).join('\n');
};

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  globalThis.fetch = fetchMock;
  // In development the SDK asks Metro to symbolicate each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter({ dsn: undefined }).reportError(new Error('Failure'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let crashReporter;
  beforeEach(() => {
    crashReporter ??= createCrashReporter({ dsn: DSN });
  });

  it('reports a failed sync with its code and status', async () => {
    crashReporter.reportError(new ApiError({ code: 'internal_error', status: 500 }), { operation: 'sync' });

    const event = JSON.parse((await getSentText()).split('\n')[2]);

    expect(event.tags).toMatchObject({ operation: 'sync', code: 'internal_error', status: '500' });
    expect(event.exception.values[0].type).toBe('ApiError');
  });

  it('sends no plate, address, email or token, wherever it was recorded', async () => {
    Sentry.setUser({ email: 'dispatch@example.com' });
    Sentry.setExtra('headers', { Authorization: 'Bearer secret-token' });
    Sentry.setTag('plate', 'TR-4471');
    Sentry.addBreadcrumb({ type: 'http', data: { url: 'https://api.invalid/geocode?q=Hauptstrasse+5' } });
    const cause = new Error('No result for Hauptstrasse 5');

    crashReporter.reportError(new Error('Cannot save TR-4471\ndispatch@example.com:12', { cause }));

    const sentText = await getSentText();
    expect(sentText).toContain('[removed]');
    SECRETS.forEach((secret) => expect(sentText).not.toContain(secret));
  });

  it('drops an event that cannot be delivered', async () => {
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    crashReporter.reportError(new RangeError('First'));
    await jest.runOnlyPendingTimersAsync();
    fetchMock.mockClear();

    crashReporter.reportError(new SyntaxError('Second'));

    expect(await getSentText()).not.toContain('RangeError');
    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  it('reports an unhandled rejection', async () => {
    const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
    onUnhandled(1, new TypeError("Cannot read property 'plate' of undefined"));
    expect(await getSentText()).toContain("Cannot read property 'plate' of undefined");
  });
});
