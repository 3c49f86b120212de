/** The icons of the check statuses that are not verdicts. */
export const outcomeIcons = {
  no_zones: 'ellipse-outline',
  no_vehicle: 'remove-circle',
  past: 'time-outline',
};
