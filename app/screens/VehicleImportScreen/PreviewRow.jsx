import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Card from '../../components/Card.jsx';
import Plate from '../../components/Plate.jsx';
import Row from '../../components/Row.jsx';
import { palette, spacing, tones } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useImportErrorText } from './useImportErrorText.js';

const actionStyles = {
  create: { tone: 'success', icon: 'add-circle' },
  update: { tone: 'accent', icon: 'sync-circle' },
  unchanged: { tone: 'neutral', icon: 'checkmark-circle' },
  skipped: { tone: 'neutral', icon: 'remove-circle' },
  over_limit: { tone: 'warning', icon: 'lock-closed' },
  invalid: { tone: 'danger', icon: 'alert-circle' },
};

/** One row of the file: the vehicle as it was read, or why it was not. */
const PreviewRow = ({ row }) => {
  const { t } = useTranslation();
  const { formatDate, formatVehicle } = useFormat();
  const getErrorText = useImportErrorText();
  const { action, plate, vehicle, errors, changedFields } = row;
  const details = [
    vehicle && formatVehicle(vehicle, { hasClass: true }),
    vehicle?.first_registered_on && formatDate(vehicle.first_registered_on),
  ].filter(Boolean);

  return (
    <Card accessible style={styles.card}>
      <Row gap={spacing.sm} isSpread canWrap>
        <Row gap={spacing.sm} canWrap>
          {plate && <Plate vehicle={vehicle ?? { plate }} isCompact />}
          <AppText variant="caption">{t('vehicleImport.rowNumber', { number: row.number })}</AppText>
        </Row>
        <Badge text={t(`vehicleImport.action.${action}`)} {...actionStyles[action]} />
      </Row>
      {vehicle && <AppText variant="small">{details.join(' · ')}</AppText>}
      {changedFields && (
        <AppText variant="small" color={palette.accent}>
          {t('vehicleImport.changedFields', {
            fields: changedFields.map((field) => t(`vehicles.field.${field}`)).join(', '),
          })}
        </AppText>
      )}
      {errors.map((error) => (
        <AppText
          key={`${error.code}:${error.field}`}
          variant="small"
          color={tones[actionStyles[action].tone].text}
        >
          {getErrorText(error)}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
});

export default PreviewRow;
