import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tones } from '../../constants/theme.js';
import { getCredentialState } from '../../domain/credentialState.js';
import { getDaysBetween } from '../../domain/dates.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';

const stateStyles = {
  expired: { tone: 'danger', icon: 'alert-circle' },
  expiring: { tone: 'warning', icon: 'time' },
  not_yet_valid: { tone: 'warning', icon: 'hourglass' },
};

/** A credential's validity in words. With `name`, it is a tinted strip that says which credential. */
const CredentialStateLabel = ({ credential, name }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today } = useDays();
  const { valid_from: validFrom, valid_to: validTo } = credential;
  const state = getCredentialState(credential, today);

  const getText = () => {
    if (state === 'not_yet_valid') return t('credentials.state.notYetValid', { date: formatDate(validFrom) });
    if (!validTo) return t('credentials.state.noExpiry');
    if (state === 'valid') return t('credentials.state.valid', { date: formatDate(validTo) });
    if (state === 'expired') return t('credentials.state.expired', { date: formatDate(validTo) });
    if (validTo === today) return t('credentials.state.lastDay');
    return t('credentials.state.expiring', { count: getDaysBetween(today, validTo) });
  };

  if (state === 'valid') return <AppText variant="small">{getText()}</AppText>;

  const { tone, icon } = stateStyles[state];
  const colors = tones[tone];
  return (
    <Row
      gap={6}
      align="flex-start"
      style={name && [styles.strip, { backgroundColor: colors.tint, borderColor: colors.border }]}
    >
      <Icon name={icon} size={16} color={colors.text} style={styles.icon} />
      <Row gap={6} canWrap style={styles.texts}>
        {Boolean(name) && (
          <AppText variant="small" weight="semiBold" color={colors.text}>
            {name}
          </AppText>
        )}
        <AppText variant="small" weight={name ? 'regular' : 'semiBold'} color={colors.text}>
          {getText()}
        </AppText>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { paddingVertical: 6, paddingHorizontal: 10, borderRadius: 10, borderWidth: 1 },
  icon: { marginTop: 1 },
  texts: { flex: 1, rowGap: 0 },
});

export default CredentialStateLabel;
