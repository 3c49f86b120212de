import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import Divider from '../../components/Divider.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import VerdictBadge from '../../components/verdict/VerdictBadge.jsx';
import VerdictFindings from '../../components/verdict/VerdictFindings.jsx';
import { MIN_TOUCH_TARGET, palette, radii, spacing } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useOpenZone } from '../../hooks/useOpenZone.js';
import { describeRelation } from '../../locales/tripText.js';
import { getVerdictTitle } from '../../locales/verdictText.js';

const CERTAIN_RELATIONS = ['inside', 'crosses'];

/** One zone of a check. A zone that the trip only may touch has a dashed border. */
const ZoneHitCard = ({ hit, date, vehicle, isRepeated }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const openZone = useOpenZone();
  const { zone, verdict } = hit;
  const relationText = describeRelation(hit, { t, format });
  const hasFindings = Boolean(verdict) && verdict.reasons.length + verdict.warnings.length > 0;

  return (
    <Card
      variant="outlined"
      style={[styles.card, !CERTAIN_RELATIONS.includes(hit.relation) && styles.uncertain]}
    >
      <Touchable
        label={[zone.name, relationText, verdict && getVerdictTitle(verdict, t)].filter(Boolean).join(', ')}
        onPress={() => openZone(zone.id, date, vehicle?.id)}
        style={styles.header}
      >
        <Row gap={spacing.sm} isSpread canWrap>
          <AppText variant="label">{relationText}</AppText>
          {verdict && <VerdictBadge verdict={verdict} />}
        </Row>
        <Row gap={spacing.xs}>
          <Column gap={0} isFlexible>
            <AppText weight="semiBold">{zone.name}</AppText>
            {zone.is_outline_approximate && (
              <AppText variant="caption">{t('check.result.approximate')}</AppText>
            )}
          </Column>
          <Icon name="chevron-forward" size={18} color={palette.textMuted} />
        </Row>
      </Touchable>
      {hasFindings && <Divider />}
      {hasFindings &&
        (isRepeated ? (
          <AppText variant="small">{t('check.result.sameReasons')}</AppText>
        ) : (
          <VerdictFindings verdict={verdict} vehicle={vehicle} zoneId={zone.id} />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: spacing.md, borderRadius: radii.control },
  uncertain: { borderStyle: 'dashed', borderColor: palette.borderStrong },
  header: { minHeight: MIN_TOUCH_TARGET, gap: spacing.xs },
});

export default ZoneHitCard;
