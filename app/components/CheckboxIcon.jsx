import { palette } from '../constants/theme.js';
import Icon from './Icon.jsx';

/** Draws the state of a row whose own role is `checkbox`. */
const CheckboxIcon = ({ isChecked }) => (
  <Icon
    name={isChecked ? 'checkbox' : 'square-outline'}
    size={24}
    color={isChecked ? palette.accent : palette.textMuted}
  />
);

export default CheckboxIcon;
