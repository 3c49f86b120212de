import { Parser } from 'htmlparser2';
import { isPlaceholderPoint, isValidPoint, parseDecimal } from './coordinates.js';
import { getLineLength } from './route.js';
import { RouteError } from './routeError.js';

/** A ten-hour recording at one point a second is about 10 MB. */
export const MAX_GPX_MEGABYTES = 20;
export const MAX_GPX_BYTES = MAX_GPX_MEGABYTES * 1024 * 1024;
/** GPX nests about 8 deep, and the parser takes quadratic time in the depth. */
const MAX_DEPTH = 64;
const CHUNK_LENGTH = 128 * 1024;
const LINE_TAGS = ['trk', 'rte'];
/** A track is at least as long as the route that it traces, but for rounding and small shortcuts. */
const MIN_TRACK_LENGTH_RATIO = 0.95;

const getLocalName = (tagName) => tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
const parseDegrees = (text) => (text?.trim() ? parseDecimal(text) : NaN);
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

const createGpxParser = (text, content) => {
  const openTags = [];
  const isInLineName = () =>
    openTags.length === 3 && LINE_TAGS.includes(openTags[1]) && openTags[2] === 'name';

  const addPosition = (line, attributes) => {
    const lat = parseDegrees(attributes.lat);
    const lng = parseDegrees(attributes.lon);
    if (!isValidPoint({ lat, lng })) {
      throw new RouteError('invalid_point', {
        lineNumber: text.slice(0, parser.startIndex).split('\n').length,
      });
    }
    if (!isPlaceholderPoint({ lat, lng })) line.positions.push([lng, lat]);
  };

  const parser = new Parser(
    {
      onopentag(tagName, attributes) {
        const name = getLocalName(tagName);
        if (openTags.length === 0 ? name !== 'gpx' : openTags.length > MAX_DEPTH)
          throw new RouteError('not_gpx');
        openTags.push(name);
        content.hasRoot = true;
        content.isComplete = false;
        if (name === 'trkpt') addPosition(content.trk, attributes);
        // Garmin stores the road between two route points as `rpt` extensions.
        else if (name === 'rtept' || name === 'rpt') addPosition(content.rte, attributes);
        else if (isInLineName()) content[openTags[1]].names.push('');
      },
      ontext(data) {
        if (!isInLineName()) return;
        const { names } = content[openTags[1]];
        names[names.length - 1] += data;
      },
      onclosetag(tagName, isImplied) {
        openTags.pop();
        content.isComplete = openTags.length === 0 && !isImplied;
      },
    },
    { xmlMode: true, lowerCaseAttributeNames: true },
  );
  return parser;
};

/** Prefers the track, unless it is too short to trace the route: navigators export their log beside the plan. */
const chooseLine = ({ trk, rte }) => {
  const lines = [trk, rte].filter(({ positions }) => positions.length >= 2);
  if (lines.length < 2) return lines[0];
  return getLineLength(trk.positions) >= MIN_TRACK_LENGTH_RATIO * getLineLength(rte.positions) ? trk : rte;
};

/**
 * Reads a GPX file's line: all its tracks and segments, or all its routes, in file order.
 * It yields between chunks, because a large file takes seconds on a phone.
 * @returns {Promise<{ name: string, positions: number[][], isTrack: boolean }>} Positions are `[lng, lat]`.
 * @throws {RouteError}
 */
export const parseGpx = async (text) => {
  const content = {
    hasRoot: false,
    isComplete: false,
    trk: { names: [], positions: [] },
    rte: { names: [], positions: [] },
  };
  const parser = createGpxParser(text, content);
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    if (offset > 0) await yieldToEventLoop();
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();

  const line = chooseLine(content);
  if (!content.hasRoot) throw new RouteError('not_gpx');
  // A truncated file would silently omit the zones at the end of the route.
  if (!content.isComplete) throw new RouteError('incomplete_file');
  if (!line) throw new RouteError('no_route');
  return { name: line.names[0]?.trim() ?? '', positions: line.positions, isTrack: line === content.trk };
};
