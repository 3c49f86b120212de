/** Font size in dp, and the zoom levels at which each kind of label is shown. */
export const LABEL_KINDS = {
  country: { fontSize: 12, characterWidth: 9.2, maxLevel: 6 },
  metropolis: { fontSize: 14, characterWidth: 8.6, maxLevel: 12 },
  city: { fontSize: 13, characterWidth: 7.8 },
  town: { fontSize: 12, characterWidth: 7 },
  district: { fontSize: 12, characterWidth: 7 },
  // Deeper zooms have no roads far from the zones.
  road: { fontSize: 12, characterWidth: 7.6, maxLevel: 9 },
};

const HORIZONTAL_PADDING_DP = 5;
const LABEL_HEIGHT_DP = 20;

/** The label's size in dp, estimated from its length, because text cannot be measured synchronously. */
export const getLabelSize = (kind, text) => ({
  width: Math.ceil(text.length * LABEL_KINDS[kind].characterWidth) + 2 * HORIZONTAL_PADDING_DP,
  height: LABEL_HEIGHT_DP,
});

export const isLabelKindShown = (kind, level) => level <= (LABEL_KINDS[kind].maxLevel ?? level);
