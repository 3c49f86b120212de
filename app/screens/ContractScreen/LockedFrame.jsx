import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton.jsx';
import Logo from '../../components/Logo.jsx';
import Row from '../../components/Row.jsx';
import { MIN_TOUCH_TARGET, palette, spacing } from '../../constants/theme.js';
import { useSessionPrompts } from '../../hooks/useSessionPrompts.js';

/** Replaces `Screen` when Contract is the only screen: there is no Back, so the bar has Sign out. */
const LockedFrame = ({ footer, children }) => {
  const { t } = useTranslation();
  const { promptSignOut } = useSessionPrompts();
  return (
    <SafeAreaView style={styles.screen}>
      <Row gap={0} style={styles.bar}>
        <Logo style={styles.logo} />
        <IconButton
          icon="log-out-outline"
          color={palette.accent}
          label={t('settings.signOut.action')}
          onPress={promptSignOut}
        />
      </Row>
      {children}
      <View style={styles.footer}>{footer}</View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  bar: { minHeight: 52, paddingHorizontal: 6 },
  logo: { flex: 1, justifyContent: 'center', marginLeft: MIN_TOUCH_TARGET },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
});

export default LockedFrame;
