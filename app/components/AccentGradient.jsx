import { LinearGradient } from 'expo-linear-gradient';
import { accentGradient } from '../constants/theme.js';

const START = { x: 0, y: 0.7 };
const END = { x: 1, y: 0.3 };

const AccentGradient = (viewProps) => (
  <LinearGradient colors={accentGradient} start={START} end={END} {...viewProps} />
);

export default AccentGradient;
