import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import IconTile from '../../components/IconTile.jsx';
import { optionStyles } from '../../components/OptionRow.jsx';
import Row from '../../components/Row.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { palette, spacing } from '../../constants/theme.js';

const tierIcons = { basic: 'map-outline', pro: 'notifications-outline', fleet: 'truck' };

/** What each tier includes. `ownTier` is highlighted and marked with `ownTierLabel`. */
const TierList = ({ ownTier, ownTierLabel }) => {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.sm}>
      <SectionLabel title={t('contract.tiers')} />
      {Object.entries(tierIcons).map(([tier, icon]) => {
        const isOwnTier = tier === ownTier;
        return (
          <Row
            key={tier}
            accessible
            style={[optionStyles.option, isOwnTier && optionStyles.selected, styles.tier]}
          >
            <IconTile icon={icon} size={44} style={isOwnTier && styles.ownIcon} />
            <Column gap={1} isFlexible>
              <Row isSpread canWrap>
                <AppText variant="heading">{t(`common.tier.${tier}`)}</AppText>
                {isOwnTier && (
                  <AppText variant="small" weight="semiBold" color={palette.accent}>
                    {ownTierLabel}
                  </AppText>
                )}
              </Row>
              <AppText variant="small">{t(`contract.tierFeatures.${tier}`)}</AppText>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  tier: { paddingVertical: 10 },
  ownIcon: { backgroundColor: palette.surface },
});

export default TierList;
