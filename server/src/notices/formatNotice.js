const formatFilter = (filter) =>
  Object.entries(filter)
    .map(([condition, value]) => `${condition} ${value}`)
    .join(' and ');

/** Formats `notice` for the terminal: a heading that starts with `label`, then what drivers get. */
export function formatNotice(label, notice) {
  const dates = [notice.effective_date, notice.effective_until].filter(Boolean).join(' to ');
  const heading = [label, notice.zone_slug, dates, notice.kind, notice.severity, notice.id];
  const details = [
    notice.summary,
    `Classes: ${notice.affected_classes.join(', ') || 'all'}`,
    notice.vehicle_filters && `Filters: ${notice.vehicle_filters.map(formatFilter).join('; or ')}`,
    notice.time_window && `Hours: ${notice.time_window}`,
    `Source: ${notice.source_authority}`,
  ];
  return [heading.filter(Boolean).join('  '), ...details.filter(Boolean)].join('\n    ');
}
