import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, palette, spacing } from '../constants/theme.js';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import Logo from './Logo.jsx';
import Row from './Row.jsx';

/** See `Screen` for the props. A compact screen has no room for the logo and the large title. */
const ScreenHeader = ({ title, hasMenu, actions, accessory, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const hasLargeText = useHasLargeText();
  const hasLargeTitle = hasMenu && !isCompact;
  const hasBarAccessory = Boolean(accessory) && !hasLargeTitle && !hasLargeText;
  const openMenu = () => {
    // The drawer closes the keyboard only when it is dragged open.
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  };
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap={0} isSpread style={styles.bar}>
        {hasLargeTitle && (
          <View aria-hidden style={styles.logoLayer}>
            <Logo />
          </View>
        )}
        {hasMenu ? (
          <IconButton
            icon="menu-outline"
            size={28}
            color={palette.text}
            label={t('common.openMenu')}
            onPress={openMenu}
          />
        ) : (
          <IconButton
            icon="arrow-back"
            color={palette.accent}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        {!hasLargeTitle && (
          <AppText
            variant={hasMenu ? 'title' : 'heading'}
            role="heading"
            align={hasMenu ? 'left' : 'center'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.barTitle}
          >
            {title}
          </AppText>
        )}
        <Row gap={0} style={styles.actions}>
          {actions ?? (hasBarAccessory && <View style={styles.barAccessory}>{accessory}</View>)}
        </Row>
      </Row>
      {hasLargeTitle && (
        <Row isSpread style={styles.titleRow}>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          <View style={styles.accessory}>{accessory}</View>
        </Row>
      )}
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: palette.border, backgroundColor: palette.surface },
  bar: { minHeight: 52, paddingHorizontal: 6 },
  logoLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  barTitle: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_TARGET, maxWidth: '48%', justifyContent: 'flex-end' },
  barAccessory: { flexShrink: 1, paddingRight: 10 },
  titleRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  accessory: { flexShrink: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default ScreenHeader;
