import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Column from '../../components/Column.jsx';
import FootNote from '../../components/FootNote.jsx';
import PendingMark from '../../components/PendingMark.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { outcomeIcons } from '../../components/trips/outcomeIcons.js';
import { isConditional } from '../../components/verdict/isConditional.js';
import VerdictBadge from '../../components/verdict/VerdictBadge.jsx';
import { spacing } from '../../constants/theme.js';
import { canBanStillCome, getZonesWithCode } from '../../domain/trips/tripCheck.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePendingIds } from '../../hooks/usePendingIds.js';
import { getCheckTitle } from '../../locales/tripText.js';
import StopLine from './StopLine.jsx';

/** A trip's name, day, stops and worst verdict, with whatever qualifies that verdict. */
const TripSummary = ({ trip, check, onPress }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const isPending = usePendingIds('trips').has(trip.id);

  const isPast = check.status === 'past';
  const worstVerdict = check.findings[0]?.verdict;
  const statusTitle = getCheckTitle(check, t);
  const details = [formatRelativeDay(trip.date), trip.route && t('trips.withRoute')]
    .filter(Boolean)
    .join(' · ');
  const hasCode = (code) => getZonesWithCode(check, code).length > 0;
  const isCredentialAlsoMissing = isConditional(check) && hasCode('credential_missing');
  const notes = [
    hasCode('restriction_notice') && { icon: 'warning-outline', text: t('verdict.warning.restriction') },
    canBanStillCome(check) && { icon: 'time-outline', text: t('check.result.banMayCome') },
  ].filter(Boolean);
  const label = [
    trip.name,
    details,
    statusTitle,
    isCredentialAlsoMissing && t('verdict.status.credential_missing'),
    ...notes.map(({ text }) => text),
    ...trip.stops.map(({ address }) => address),
    isPending && t('common.pending'),
  ];

  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.summary}>
      <Row gap={spacing.sm} align="flex-start" isSpread canWrap>
        <Column gap={0} style={styles.title}>
          <AppText variant="heading" numberOfLines={2}>
            {trip.name}
          </AppText>
          <AppText variant="small">{details}</AppText>
        </Column>
        {worstVerdict && <VerdictBadge verdict={worstVerdict} />}
        {isCredentialAlsoMissing && <VerdictBadge verdict={{ status: 'credential_missing' }} />}
        {!worstVerdict && !isPast && <Badge icon={outcomeIcons[check.status]} text={statusTitle} />}
      </Row>
      <StopLine stops={trip.stops} isMuted={isPast} />
      {notes.map((note) => (
        <FootNote key={note.text} {...note} />
      ))}
      {isPending && <PendingMark />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: spacing.md },
  title: { flexShrink: 1 },
});

export default TripSummary;
