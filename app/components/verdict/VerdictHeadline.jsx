import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { verdictStyles } from '../../constants/statusStyles.js';
import { palette, radii, spacing, tones } from '../../constants/theme.js';
import { getVerdictTitle } from '../../locales/verdictText.js';
import AppText from '../AppText.jsx';
import Column from '../Column.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';

const MAX_DISPLAY_TITLE_LENGTH = 14;

/** The verdict's status, large enough to read at a glance. */
const VerdictHeadline = ({ verdict, subtitle, style }) => {
  const { t } = useTranslation();
  const { tone, icon } = verdictStyles[verdict.status];
  const title = getVerdictTitle(verdict, t);
  return (
    <Row
      accessible
      aria-live="polite"
      style={[styles.headline, { backgroundColor: tones[tone].text }, style]}
    >
      <Icon name={icon} size={40} color={palette.textInverse} />
      <Column gap={0} isFlexible>
        <AppText
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          role="heading"
          color={palette.textInverse}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color={palette.textInverse}>
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  headline: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
});

export default VerdictHeadline;
