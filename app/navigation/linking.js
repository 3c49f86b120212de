import { getInitialURL } from 'expo-linking';
import { useMemo } from 'react';
import { useAccess } from '../hooks/useAccess.js';
import { useSession } from '../hooks/useSession.js';

const screens = {
  MagicLink: 'magic',
  Invite: 'invite',
  ZoneDetail: 'zones/:zoneId',
  Main: { screens: { Alerts: 'alerts' } },
};

/**
 * The app's links: `zoneahead://magic?code=`, `invite?code=`, `alerts` and `zones/<id>`. A link that
 * launches the app opens above the session's first screen, so that Back has a target.
 */
export const useLinking = () => {
  const { status } = useSession();
  const { level } = useAccess();
  const signedInRouteName = level === 'locked' ? 'Contract' : 'Main';
  const initialRouteName = status === 'signed_in' ? signedInRouteName : 'SignIn';
  // React Navigation's own `getInitialURL` drops the link after 150 ms, which a cold start can exceed.
  return useMemo(
    () => ({ prefixes: ['zoneahead://'], getInitialURL, config: { initialRouteName, screens } }),
    [initialRouteName],
  );
};
