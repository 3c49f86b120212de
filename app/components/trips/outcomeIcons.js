/** The icons of the check statuses that are not verdicts. */
export const outcomeIcons = {
  no_zones: 'information-circle',
  no_vehicle: 'remove-circle',
  past: 'time-outline',
};
