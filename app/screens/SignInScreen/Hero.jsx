import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LanguageSheet from '../../components/account/LanguageSheet.jsx';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import Icon from '../../components/Icon.jsx';
import Logo from '../../components/Logo.jsx';
import Touchable from '../../components/Touchable.jsx';
import { palette, radii, spacing } from '../../constants/theme.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { languageDetails } from '../../locales/languageDetails.js';

/** The language choice, the logo and the tagline above the form. */
const Hero = ({ onLayout }) => {
  const { t, i18n } = useTranslation();
  const isCompact = useIsCompactScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name: languageName } = languageDetails[i18n.language];
  return (
    <View onLayout={onLayout} style={styles.hero}>
      <Touchable
        label={`${t('settings.language.title')}, ${languageName}`}
        hitSlop={spacing.xs}
        onPress={() => setIsSheetOpen(true)}
        style={styles.languageButton}
      >
        <Icon name="globe-outline" size={18} color={palette.accent} />
        <AppText weight="semiBold" color={palette.accent}>
          {languageName}
        </AppText>
        <Icon name="chevron-down" size={16} color={palette.accent} />
      </Touchable>
      <Column gap={spacing.sm}>
        <Logo size={isCompact ? 38 : 50} isInverse />
        <AppText variant={isCompact ? 'small' : 'body'} color={palette.textInverse} style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      </Column>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: spacing.sm,
  },
  languageButton: {
    minHeight: 40,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  tagline: { maxWidth: 310 },
});

export default Hero;
