import { formatOverlap } from './shape.js';

const MAX_LISTED_FEATURES = 5;

const formatFeature = ({ number, name }) => (name ? `#${number} ${JSON.stringify(name)}` : `#${number}`);
const countZones = (outlines) => outlines.flatMap(({ slugs }) => slugs).length;

function formatOutline({ slugs, features, overlap, isChanged }) {
  const labels = features.slice(0, MAX_LISTED_FEATURES).map(formatFeature);
  if (features.length > labels.length) labels.push(`${features.length - labels.length} more`);
  const note = isChanged ? `${formatOverlap(overlap)} overlap with the previous outline` : 'unchanged';
  return `  ${slugs.join(', ')}: ${labels.join(' + ')} (${note})`;
}

/** Formats the result of `importOutlines` for the terminal. The totals are on the last line. */
export function formatReport({ outlines, unmatched }, { isDryRun }) {
  const formatSection = (title, lines) => (lines.length > 0 ? [title, ...lines] : []);
  const changedCount = countZones(outlines.filter(({ isChanged }) => isChanged));
  const changeSummary = isDryRun
    ? `Dry run: ${changedCount} would change.`
    : `Zones changed: ${changedCount}.`;
  return [
    ...formatSection('Matched:', outlines.map(formatOutline)),
    ...formatSection(
      'Not matched:',
      unmatched.map(({ feature, reason }) => `  ${formatFeature(feature)}: ${reason}`),
    ),
    `Zones matched: ${countZones(outlines)}. ${changeSummary} Features not matched: ${unmatched.length}.`,
  ].join('\n');
}
