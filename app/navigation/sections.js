/** The sections of the app in drawer order, with the tier feature that each needs. */
export const sections = {
  Map: { icon: 'map-outline' },
  Check: { icon: 'navigate-outline', feature: 'checks' },
  Alerts: { icon: 'notifications-outline', feature: 'alerts' },
  Trips: { icon: 'trail-sign-outline', feature: 'trips' },
  Vehicles: { icon: 'truck', feature: 'vehicles' },
  Fleet: { icon: 'speedometer-outline', feature: 'fleet', isForManagers: true },
  Members: { icon: 'people-outline', feature: 'members', isForManagers: true },
  Contract: { icon: 'document-text-outline', startsGroup: true },
  Settings: { icon: 'settings-outline' },
};
