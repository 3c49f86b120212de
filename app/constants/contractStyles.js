const LOCKED_STYLE = { tone: 'danger', icon: 'lock-closed' };

/** The tone and icon for each result of `getContractState`. */
export const contractStyles = {
  active: { tone: 'success', icon: 'checkmark-circle' },
  past_due: { tone: 'warning', icon: 'time' },
  suspended: LOCKED_STYLE,
  expired: LOCKED_STYLE,
  cancelled: LOCKED_STYLE,
  none: LOCKED_STYLE,
  removed: LOCKED_STYLE,
};
