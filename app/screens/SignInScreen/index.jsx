import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../../components/Banner.jsx';
import Divider from '../../components/Divider.jsx';
import FootNote from '../../components/FootNote.jsx';
import { palette, radii, spacing } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import Backdrop from './Backdrop.jsx';
import FreeAppRow from './FreeAppRow.jsx';
import Hero from './Hero.jsx';
import SignInForm from './SignInForm.jsx';
import { useFormScroll } from './useFormScroll.js';

const EXPLAINED_SIGN_OUT_REASONS = ['session_expired', 'account_deleted'];

const SignInScreen = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { signOutReason } = useSession();
  const { scrollRef, onHeroLayout, onViewportLayout, onFieldFocus } = useFormScroll();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Backdrop />
      <ScrollView
        ref={scrollRef}
        onLayout={onViewportLayout}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <Hero onLayout={onHeroLayout} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
          {EXPLAINED_SIGN_OUT_REASONS.includes(signOutReason) && (
            <Banner message={t(`auth.signedOut.${signOutReason}`)} />
          )}
          <SignInForm onFieldFocus={onFieldFocus} />
          <View>
            <FreeAppRow />
            <Divider />
          </View>
          <FootNote text={t('common.privateCompany')} />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: {
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
});

export default SignInScreen;
