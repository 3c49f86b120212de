import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import CheckboxIcon from '../../components/CheckboxIcon.jsx';
import Column from '../../components/Column.jsx';
import CredentialMark from '../../components/CredentialMark.jsx';
import CredentialStateLabel from '../../components/credentials/CredentialStateLabel.jsx';
import Icon from '../../components/Icon.jsx';
import IconTile from '../../components/IconTile.jsx';
import PendingMark from '../../components/PendingMark.jsx';
import Plate from '../../components/Plate.jsx';
import Row from '../../components/Row.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { vehicleClassIcons } from '../../constants/vehicleGlyphs.js';
import { getCredentialKey, getCredentialWarnings } from '../../domain/credentialState.js';
import { isDateInRange } from '../../domain/dates.js';
import { useCredentialDescriber } from '../../hooks/useCredentialDescriber.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';

const MAX_MARK_COUNT = 3;

/** Returns one credential for each type that is valid on `date`. A renewal may overlap its predecessor. */
const listValidCredentials = (credentials, date) => {
  const validCredentials = credentials.filter(({ valid_from, valid_to }) =>
    isDateInRange(date, valid_from, valid_to),
  );
  return [
    ...new Map(validCredentials.map((credential) => [getCredentialKey(credential), credential])).values(),
  ];
};

const CredentialMarks = ({ credentials }) => {
  const { t } = useTranslation();
  const describeCredential = useCredentialDescriber();
  return (
    <Row gap={3} aria-hidden>
      {credentials.slice(0, MAX_MARK_COUNT).map((credential) => (
        <CredentialMark
          key={credential.id}
          country={describeCredential(credential).country}
          kind={credential.kind}
          size={28}
        />
      ))}
      {credentials.length > MAX_MARK_COUNT && (
        <AppText variant="label">
          {t('common.morePlates', { count: credentials.length - MAX_MARK_COUNT })}
        </AppText>
      )}
    </Row>
  );
};

/** `isSelected` is undefined outside the multi-select mode. */
const VehicleCard = ({ vehicle, credentials, isPending, isSelected, onPress, onLongPress }) => {
  const { t } = useTranslation();
  const { formatVehicle } = useFormat();
  const { today } = useDays();
  const describeCredential = useCredentialDescriber();
  const isSelectable = isSelected !== undefined;
  const [warning] = getCredentialWarnings(credentials, today);
  const validCredentials = listValidCredentials(credentials, today);
  const details = formatVehicle(vehicle, { hasClass: true });
  const label = [
    vehicle.plate,
    details,
    t('credentials.validCount', { count: validCredentials.length }),
    warning && t('credentials.needsAttention', { name: describeCredential(warning.credential).name }),
    isPending && t('common.pending'),
  ];

  return (
    <Card
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(vehicle.id)}
      onLongPress={onLongPress && (() => onLongPress(vehicle.id))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap={10}>
        <IconTile icon={vehicleClassIcons[vehicle.class]} size={44} />
        <Column gap={spacing.xs} isFlexible>
          <Row gap={6} isSpread canWrap>
            <Plate vehicle={vehicle} />
            {validCredentials.length > 0 && <CredentialMarks credentials={validCredentials} />}
          </Row>
          <AppText variant="small">{details}</AppText>
          {isPending && <PendingMark />}
        </Column>
        {isSelectable ? (
          <CheckboxIcon isChecked={isSelected} />
        ) : (
          <Icon name="chevron-forward" size={18} color={palette.textMuted} />
        )}
      </Row>
      {warning && (
        <CredentialStateLabel
          credential={warning.credential}
          name={describeCredential(warning.credential).name}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingVertical: 11,
    paddingHorizontal: 11,
    borderWidth: 1.5,
    borderColor: palette.transparent,
  },
  selected: { borderColor: palette.accent },
});

export default memo(VehicleCard);
