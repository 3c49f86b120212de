import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../constants/theme.js';

/** True when the user's font size is too large for two texts side by side. */
export const useHasLargeText = () => useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
