import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText.jsx';
import Badge from '../components/Badge.jsx';
import CountBadge from '../components/CountBadge.jsx';
import Icon from '../components/Icon.jsx';
import Row from '../components/Row.jsx';
import Touchable from '../components/Touchable.jsx';
import { MIN_TOUCH_TARGET, palette, radii, spacing } from '../constants/theme.js';

/** `requiredTier` is set when the section is locked. */
const DrawerItem = ({ title, icon, isActive, requiredTier, unreadCount = 0, onPress }) => {
  const { t } = useTranslation();
  const tierName = requiredTier && t(`common.tier.${requiredTier}`);
  const inactiveColor = requiredTier ? palette.textMuted : palette.text;
  const color = isActive ? palette.accent : inactiveColor;
  const label = [
    title,
    requiredTier && t('locked.badge'),
    unreadCount > 0 && t('common.unreadCount', { count: unreadCount }),
  ];
  return (
    <Touchable
      role="menuitem"
      label={label.filter(Boolean).join(', ')}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.active]}
    >
      <Icon name={icon} size={23} color={isActive ? palette.accent : palette.textSecondary} />
      <Row gap={spacing.sm} isSpread canWrap style={styles.content}>
        <AppText weight={isActive ? 'semiBold' : 'medium'} color={color}>
          {title}
        </AppText>
        {requiredTier && <Badge icon="lock-closed" text={tierName} />}
        {unreadCount > 0 && <CountBadge count={unreadCount} />}
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  item: {
    minHeight: MIN_TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
  },
  active: { backgroundColor: palette.accentTint },
  content: { flex: 1, paddingVertical: spacing.xs },
});

export default DrawerItem;
