/** Every verdict status, worst first. */
export const VERDICT_STATUSES = [
  'blocked',
  'not_allowed',
  'indeterminate',
  'allowed_with_exemption',
  'credential_missing',
  'allowed',
];

const RANK_BY_STATUS = Object.fromEntries(VERDICT_STATUSES.map((status, rank) => [status, rank]));

/** Returns 0 for the worst status, and a higher number for each better one. */
export const getStatusRank = (status) => RANK_BY_STATUS[status];

/** Comparator that sorts verdicts worst first. At equal status, more warnings are worse. */
export const compareVerdicts = (first, second) =>
  RANK_BY_STATUS[first.status] - RANK_BY_STATUS[second.status] ||
  second.warnings.length - first.warnings.length;

/** Only `allowed` counts as "may enter": an exemption has conditions that the app cannot check. */
export const canEnter = (verdict) => verdict.status === 'allowed';
