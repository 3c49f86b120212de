import { createSession } from '../../server/src/auth/sessions.js';

const isApiRequest = (serverUrl) => (url) => url.origin === serverUrl && !url.pathname.startsWith('/tiles/');

/** The steps that most tests share, on one page and one server. */
export async function createAppDriver({ page, server }) {
  // A running Metro would reload the page whenever a file changes.
  await page.routeWebSocket(/./, () => {});
  await page.addInitScript((apiUrl) => localStorage.setItem('api_url', apiUrl), server.url);
  // A notification's banner would cover the header, depending on the time of day.
  await page.addInitScript(() => (localStorage.notification_banner_style ??= 'none'));

  const apiRoute = isApiRequest(server.url);
  const findId = async (sql, value) => (await server.pool.query(sql, [value])).rows[0].id;
  const getZoneId = (slug) => findId('SELECT id FROM zones WHERE slug = $1', slug);
  const open = (path = '/') => page.goto(new URL(path, process.env.PREVIEW_URL).href);
  const sync = () => page.evaluate(() => globalThis.preview.runtime.sync());

  /** Opens the app with the session of `account`, or of the user with its `email`, without waiting for data. */
  const openWithSession = async (account, path) => {
    const token =
      account.token ??
      (await createSession(
        server.pool,
        await findId('SELECT id FROM users WHERE email = $1', account.email),
      ));
    await page.addInitScript((sessionToken) => {
      // Once only, so that a reload after signing out stays signed out.
      if (localStorage.getItem('initial_token') === sessionToken) return;
      localStorage.setItem('initial_token', sessionToken);
      localStorage.setItem('session_token', sessionToken);
    }, token);
    await open(path);
  };

  const openSignedIn = async (account, path) => {
    await openWithSession(account, path);
    await page.waitForFunction(() => globalThis.preview?.runtime.dataStore.getState().isCacheComplete);
  };

  return {
    open,
    openWithSession,
    openSignedIn,
    getZoneId,
    /** Runs the sync that the app would run on its next timer. */
    sync,
    /** Signs in and opens Zone detail for the zone with `slug`. */
    openZone: async (account, slug) => openSignedIn(account, `/zones/${await getZoneId(slug)}`),
    /** Opens a section, such as "Vehicles", from the drawer. */
    openSection: async (name) => {
      await page.getByRole('button', { name: /^Open menu/ }).click();
      await page.getByRole('menuitem', { name }).click();
    },
    /** Cuts the API. The page and the tiles still load, because a phone has them bundled. */
    goOffline: async () => {
      await page.route(apiRoute, (route) => route.abort('internetdisconnected'));
      await sync();
    },
    goOnline: async () => {
      await page.unroute(apiRoute);
      await sync();
    },
  };
}
