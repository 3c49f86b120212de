/** Tone and Ionicons name per verdict status. `isSolid` draws white on the tone's text colour. */
export const verdictStyles = {
  blocked: { tone: 'danger', icon: 'ban', isSolid: true },
  not_allowed: { tone: 'danger', icon: 'close-circle' },
  credential_missing: { tone: 'danger', icon: 'ticket' },
  indeterminate: { tone: 'warning', icon: 'help-circle' },
  allowed_with_exemption: { tone: 'warning', icon: 'document-text' },
  allowed: { tone: 'success', icon: 'checkmark-circle' },
};

/** `normal` has no tick: it means that the usual rules apply, not that a vehicle may enter. */
export const zoneStatusStyles = {
  ban: { tone: 'danger', icon: 'ban' },
  notice: { tone: 'warning', icon: 'warning' },
  normal: { tone: 'success', icon: 'radio-button-on' },
  lifted: { tone: 'neutral', icon: 'arrow-undo' },
};

export const zoneTypeIcons = {
  city: 'business-outline',
  municipal: 'map-outline',
  highway: 'trail-sign-outline',
};
