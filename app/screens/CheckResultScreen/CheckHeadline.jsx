import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Column from '../../components/Column.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import { outcomeIcons } from '../../components/trips/outcomeIcons.js';
import VerdictHeadline from '../../components/verdict/VerdictHeadline.jsx';
import { radii, spacing, tones } from '../../constants/theme.js';
import { canBanStillCome, getFailedFindings, getZonesWithCode } from '../../domain/trips/tripCheck.js';
import { useFormat } from '../../hooks/useFormat.js';
import { getCheckAdvice, getCheckTitle } from '../../locales/tripText.js';
import { getVerdictHours } from '../../locales/verdictText.js';

/** The worst verdict and what to do about it. A check without a verdict is grey, never green. */
const CheckHeadline = ({ check }) => {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const worstVerdict = check.findings[0]?.verdict;

  if (!worstVerdict) {
    return (
      <Row accessible aria-live="polite" style={styles.neutralHeadline}>
        <Icon name={outcomeIcons[check.status]} size={36} />
        <Column gap={2} isFlexible>
          <AppText variant="title" role="heading">
            {getCheckTitle(check, t)}
          </AppText>
          <AppText variant="label">{getCheckAdvice(check, t)}</AppText>
        </Column>
      </Row>
    );
  }

  const listZonesWith = (code) => formatList(getZonesWithCode(check, code).map(({ name }) => name));
  const credentialZones = check.status !== 'credential_missing' && listZonesWith('credential_missing');
  const restrictedZones = listZonesWith('restriction_notice');
  const otherFailureCount = getFailedFindings(check).length - 1;
  const subtitleLines = [
    // One zone's hours would understate a trip on which other zones also fail.
    otherFailureCount === 0 && getVerdictHours(worstVerdict),
    getCheckAdvice(check, t),
    canBanStillCome(check) && t('check.result.banMayCome'),
    otherFailureCount > 0 && t('check.result.moreZones', { count: otherFailureCount }),
  ];

  return (
    <Column gap={spacing.sm}>
      <VerdictHeadline verdict={worstVerdict} subtitle={subtitleLines.filter(Boolean).join('\n')} />
      {Boolean(credentialZones) && (
        <Banner
          tone="danger"
          icon="ticket"
          title={t('check.result.credentialMissing', { zones: credentialZones })}
        />
      )}
      {Boolean(restrictedZones) && (
        <Banner
          tone="warning"
          icon="warning"
          title={t('check.result.restriction', { zones: restrictedZones })}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  neutralHeadline: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: tones.neutral.tint,
  },
});

export default CheckHeadline;
