import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import CredentialMark from '../../components/CredentialMark.jsx';
import CredentialStateLabel from '../../components/credentials/CredentialStateLabel.jsx';
import FootNote from '../../components/FootNote.jsx';
import PlateList from '../../components/PlateList.jsx';
import Row from '../../components/Row.jsx';
import { spacing, tones } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useCredentialDescriber } from '../../hooks/useCredentialDescriber.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';

const MAX_ZONE_NAME_COUNT = 3;

/** One credential to buy or renew, with its purchase link and lead time. */
const CredentialTaskCard = ({ task }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { today } = useDays();
  const { formatDate } = useFormat();
  const isCompact = useIsCompactScreen();
  const { canEditVehicles } = useAccess();
  const { getZone } = useVerdictLookup();
  const { type, credential, vehicles, zoneIds, expiresOn } = task;
  const { name, country, purchaseUrl, leadTimeText } = useCredentialDescriber()(credential);
  const isMissing = type === 'missing';

  const zoneNames = zoneIds.slice(0, MAX_ZONE_NAME_COUNT).map((zoneId) => getZone(zoneId)?.name);
  if (zoneIds.length > MAX_ZONE_NAME_COUNT)
    zoneNames.push(t('common.morePlates', { count: zoneIds.length - MAX_ZONE_NAME_COUNT }));
  const detail = isMissing
    ? t('fleet.task.neededFor', { zones: zoneNames.join(', ') })
    : t('fleet.task.lastDay', { count: vehicles.length, date: formatDate(expiresOn) });

  const addCredential = () =>
    navigation.navigate('CredentialEdit', {
      vehicleIds: vehicles.map(({ id }) => id),
      schemeId: credential.scheme_id,
      zoneId: credential.zone_id,
    });

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <CredentialMark country={country} kind={credential.kind} size={40} />
        <Column gap={2} isFlexible>
          <AppText weight="semiBold">{name}</AppText>
          {isMissing ? (
            <AppText variant="small" weight="semiBold" color={tones.danger.text}>
              {t('fleet.task.missing', { count: vehicles.length })}
            </AppText>
          ) : (
            <CredentialStateLabel credential={{ valid_from: today, valid_to: expiresOn }} />
          )}
          <AppText variant="small">{detail}</AppText>
        </Column>
      </Row>
      <PlateList vehicles={vehicles} maxCount={isCompact ? 1 : 2} />
      {Boolean(leadTimeText) && <FootNote icon="hourglass-outline" text={leadTimeText} />}
      <Row gap={spacing.sm} canWrap>
        {Boolean(purchaseUrl) && (
          <Button
            variant="secondary"
            role="link"
            icon="open-outline"
            title={t('verdict.getCredential')}
            label={`${t('verdict.getCredential')}: ${name}`}
            onPress={() => openLink(purchaseUrl)}
            style={styles.button}
          />
        )}
        {canEditVehicles && (
          <Button
            variant="secondary"
            icon="checkmark"
            title={t(isMissing ? 'verdict.haveCredential' : 'fleet.task.renewed')}
            onPress={addCredential}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

export default CredentialTaskCard;
