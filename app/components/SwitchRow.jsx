import { Switch } from 'react-native';
import { palette } from '../constants/theme.js';
import ListRow from './ListRow.jsx';

const trackColor = { false: palette.borderStrong, true: palette.accent };

const SwitchRow = ({ value, onChange, isDisabled = false, ...rowProps }) => (
  <ListRow
    {...rowProps}
    accessory={
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={trackColor}
        thumbColor={palette.surface}
        hitSlop={10}
      />
    }
  />
);

export default SwitchRow;
