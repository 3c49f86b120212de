import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readCatalogue } from '../../src/content/readCatalogue.js';

const TARGET_ACCURACY_M = 3000;

/** Listed in docs/outlines.md. */
const ZONES_ABOVE_TARGET = `
  at-lower-austria at-styria de-ruhr es-dos-hermanas fr-arve-valley fr-clermont-ferrand fr-montpellier fr-nantes
  fr-nimes gb-london-dvs gb-london-lez gb-london-ulez it-milan-area-b it-rome nl-amsterdam`.split(/\s+/);

describe('the shipped outlines', () => {
  it('state an accuracy of at most 3 km, except for the documented zones', async () => {
    const { zones } = await readCatalogue();
    const slugs = zones.filter((zone) => zone.outline_accuracy_m > TARGET_ACCURACY_M).map(({ slug }) => slug);
    const undocumentedSlugs = slugs.filter((slug) => !ZONES_ABOVE_TARGET.includes(slug));
    assert.deepEqual(undocumentedSlugs, []);
  });
});
