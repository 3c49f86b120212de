import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import CredentialMark from '../../components/CredentialMark.jsx';
import FootNote from '../../components/FootNote.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { palette } from '../../constants/theme.js';
import { getAcceptedSchemes } from '../../domain/verdictChecks/credentialCheck.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useRecords } from '../../hooks/useRecords.js';
import { describeVehicleScope } from '../../locales/ruleText.js';

/** The badge, vignette or registration that the zone needs. It opens the scheme's official site. */
const CredentialRequirement = ({ zone }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const openLink = useOpenLink();
  const schemes = getAcceptedSchemes(zone, useRecords('credential_schemes'));
  if (!zone.required_credential) return <FootNote icon="ticket-outline" text={t('zone.credential.none')} />;

  const kind = t(`common.credentialKind.${zone.required_credential}`);
  const filters = zone.credential_vehicle_filters;
  const title = t(
    zone.is_credential_notice_only ? 'zone.credential.noticeOnly' : 'zone.credential.required',
    { kind },
  );
  const details = [
    format.formatAlternatives(schemes.map(({ name }) => name)),
    filters &&
      t('zone.credential.someVehicles', { vehicles: describeVehicleScope({ filters }, { t, format }) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const purchaseUrl = schemes[0]?.purchase_url;
  const content = (
    <Row gap={10}>
      <CredentialMark
        country={schemes[0]?.country ?? zone.country}
        kind={zone.required_credential}
        size={36}
      />
      <Column gap={0} isFlexible>
        <AppText weight="semiBold">{title}</AppText>
        {details !== '' && <AppText variant="small">{details}</AppText>}
      </Column>
      {Boolean(purchaseUrl) && <Icon name="open-outline" size={20} color={palette.accent} />}
    </Row>
  );
  if (!purchaseUrl) return content;
  return (
    <Touchable role="link" label={`${title}, ${details}`} hitSlop={4} onPress={() => openLink(purchaseUrl)}>
      {content}
    </Touchable>
  );
};

export default CredentialRequirement;
