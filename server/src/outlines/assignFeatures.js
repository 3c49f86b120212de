import { describeValidityProblem } from './featureProperties.js';
import { formatOverlap, getOverlap, isWithinDistance } from './shape.js';
import { getPlaceWords, getZoneKind, haveCommonPlace } from './zoneNames.js';

/** Without a place name in common, the shapes must be nearly the same. */
const MIN_UNNAMED_OVERLAP = 0.7;
/** A second zone that reaches this share of the best overlap makes the choice ambiguous. */
const AMBIGUITY_RATIO = 0.9;

const formatSlugs = (candidates) => candidates.map(({ target }) => target.slugs[0]).join(' and ');
const compareOverlaps = (first, second) => second.overlap - first.overlap;

/** Returns the targets, best first, beyond which `feature` extends by no more than their tolerance. */
function findCandidates(feature, targets) {
  const kind = getZoneKind(feature.name);
  const placeWords = getPlaceWords(feature.name);
  return targets
    .filter(
      (target) =>
        (feature.country ?? target.country) === target.country && (kind ?? target.kind) === target.kind,
    )
    .filter((target) => isWithinDistance(feature.shape, target.shape, target.toleranceMeters))
    .map((target) => {
      const overlap = getOverlap(feature.shape, target.shape);
      const isNamed = haveCommonPlace(placeWords, target.placeWords);
      return { target, overlap, isIdentified: isNamed || overlap >= MIN_UNNAMED_OVERLAP };
    })
    .sort(compareOverlaps);
}

function describeUnidentified([nearest]) {
  if (!nearest) return 'no zone of its kind has this extent';
  return `does not name ${nearest.target.slugs[0]} and overlaps it by only ${formatOverlap(nearest.overlap)}`;
}

function chooseTarget([best, second]) {
  if (second && second.overlap >= best.overlap * AMBIGUITY_RATIO) {
    return { reason: `fits ${formatSlugs([best, second])} equally` };
  }
  return { target: best.target };
}

/**
 * Assigns each feature that is in force on `date` to at most one target.
 * @returns {{ feature: object, target?: object, reason?: string }[]} `reason` says why there is no target.
 */
export function assignFeatures(features, targets, date) {
  const entries = features.map((feature) => {
    const reason = describeValidityProblem(feature, date);
    return { feature, reason, candidates: reason ? [] : findCandidates(feature, targets) };
  });

  // The small parts of a zone are often separate features, identified only by having the name of its main part.
  const getNameKey = (feature, { target }) => `${target.slugs[0]} ${feature.name}`;
  const identifiedNames = new Set(
    entries.flatMap(({ feature, candidates }) =>
      candidates
        .filter(({ isIdentified }) => isIdentified)
        .map((candidate) => getNameKey(feature, candidate)),
    ),
  );
  return entries.map(({ feature, reason, candidates }) => {
    if (reason) return { feature, reason };
    const identified = candidates.filter((candidate) => identifiedNames.has(getNameKey(feature, candidate)));
    if (identified.length === 0) return { feature, reason: describeUnidentified(candidates) };
    return { feature, ...chooseTarget(identified) };
  });
}
