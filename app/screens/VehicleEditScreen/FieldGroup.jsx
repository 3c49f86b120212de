import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { palette, radii, spacing } from '../../constants/theme.js';
import { REQUIRED_VEHICLE_FIELDS } from '../../domain/vehicleFields.js';

/** Reports the offset of `fields`, and highlights them when a verdict asked for one of them. */
const FieldGroup = ({ fields, focusField, onLayout, children }) => {
  const { t } = useTranslation();
  const isRequested = fields.includes(focusField) && !REQUIRED_VEHICLE_FIELDS.includes(focusField);

  return (
    <View
      onLayout={({ nativeEvent }) => onLayout(fields, nativeEvent.layout.y)}
      style={isRequested && styles.requested}
    >
      {isRequested && (
        <AppText variant="small" weight="semiBold" color={palette.accent} role="alert">
          {t(`verdict.missingField.${focusField}`)}
        </AppText>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  requested: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
});

export default FieldGroup;
