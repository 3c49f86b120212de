import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import Row from '../Row.jsx';

const ActionButton = (buttonProps) => <Button variant="link" style={styles.button} {...buttonProps} />;

const MissingFieldAction = ({ finding, vehicle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEditVehicles } = useAccess();
  if (!canEditVehicles) return <AppText variant="small">{t('verdict.askManager')}</AppText>;
  return (
    <Row style={styles.actions}>
      <ActionButton
        icon="create-outline"
        title={t('verdict.addField')}
        onPress={() =>
          navigation.navigate('VehicleEdit', { vehicleId: vehicle.id, focusField: finding.field })
        }
      />
    </Row>
  );
};

const MissingCredentialActions = ({ finding, vehicle, zoneId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { canEditVehicles } = useAccess();
  const [scheme] = finding.schemes;
  const addCredential = () =>
    navigation.navigate('CredentialEdit', {
      vehicleIds: [vehicle.id],
      ...(scheme ? { schemeId: scheme.id } : { zoneId }),
    });
  return (
    <Row gap={spacing.sm} canWrap style={styles.actions}>
      {Boolean(scheme?.purchase_url) && (
        <ActionButton
          role="link"
          icon="open-outline"
          title={t('verdict.getCredential')}
          onPress={() => openLink(scheme.purchase_url)}
        />
      )}
      {canEditVehicles && (
        <ActionButton icon="checkmark" title={t('verdict.haveCredential')} onPress={addCredential} />
      )}
    </Row>
  );
};

/** What the user can do about a finding, where there is something to do. */
const FindingActions = (props) => {
  if (props.finding.code === 'vehicle_field_missing') return <MissingFieldAction {...props} />;
  return props.finding.code === 'credential_missing' ? <MissingCredentialActions {...props} /> : null;
};

const styles = StyleSheet.create({
  actions: { marginTop: 6 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});

export default FindingActions;
