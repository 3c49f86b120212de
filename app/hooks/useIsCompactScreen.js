import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, or with a font size that leaves as little room. */
export const useIsCompactScreen = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT || width / fontScale < MIN_REGULAR_WIDTH;
};
