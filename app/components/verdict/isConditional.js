/** Tests whether a status leaves entry open. Such a status outranks a missing credential, and so hides it. */
export const isConditional = ({ status }) =>
  status === 'indeterminate' || status === 'allowed_with_exemption';
