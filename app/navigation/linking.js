/** The app's links: `zoneahead://magic?code=`, `invite?code=`, `alerts` and `zones/<id>`. */
export const linking = {
  prefixes: ['zoneahead://'],
  config: {
    initialRouteName: 'Main',
    screens: {
      MagicLink: 'magic',
      Invite: 'invite',
      ZoneDetail: 'zones/:zoneId',
      Main: { screens: { Alerts: 'alerts' } },
    },
  },
};
