import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import FieldFrame from '../../components/FieldFrame.jsx';
import Icon from '../../components/Icon.jsx';
import { optionStyles } from '../../components/OptionRow.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, palette, radii, spacing } from '../../constants/theme.js';
import { vehicleClassIcons } from '../../constants/vehicleGlyphs.js';
import { VEHICLE_CLASSES } from '../../domain/vehicleFields.js';

const VehicleClassField = ({ label, value, onChange }) => {
  const { t } = useTranslation();

  const renderOption = (vehicleClass) => {
    const isSelected = vehicleClass === value;
    const color = isSelected ? palette.accent : palette.textSecondary;
    const title = t(`common.vehicleClass.${vehicleClass}`);
    return (
      <Touchable
        key={vehicleClass}
        role="radio"
        label={title}
        aria-checked={isSelected}
        onPress={() => onChange(vehicleClass)}
        style={[optionStyles.option, styles.option, isSelected && optionStyles.selected]}
      >
        <Icon name={vehicleClassIcons[vehicleClass]} size={26} color={color} style={styles.icon} />
        <AppText
          variant="small"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
      </Touchable>
    );
  };

  return (
    <FieldFrame label={label}>
      <Row gap={6} align="stretch" canWrap role="radiogroup" aria-label={label}>
        {VEHICLE_CLASSES.map(renderOption)}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  icon: { height: 28, justifyContent: 'center' },
  option: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});

export default VehicleClassField;
