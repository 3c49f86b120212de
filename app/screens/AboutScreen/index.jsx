import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import FootNote from '../../components/FootNote.jsx';
import ListRow from '../../components/ListRow.jsx';
import Logo from '../../components/Logo.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { spacing } from '../../constants/theme.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { credits } from './credits.js';

const AboutScreen = () => {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen title={t('about.title')}>
      <ScrollBody>
        <Column gap={spacing.xs} style={styles.identity}>
          <Logo size={44} />
          <AppText variant="small">{t('about.version', { version: Constants.expoConfig?.version })}</AppText>
        </Column>
        <RowGroup>
          <ListRow
            icon="business-outline"
            title={t('about.provider')}
            subtitle={t('common.privateCompany')}
          />
          <ListRow icon="document-text-outline" title={t('about.rules')} subtitle={t('about.rulesDetail')} />
          <ListRow
            icon="language-outline"
            title={t('about.translations')}
            subtitle={t('about.translationsDetail')}
          />
        </RowGroup>
        <SectionLabel title={t('about.credits')} />
        <RowGroup>
          {credits.map(({ id, attribution, licence, url }) => (
            <ListRow
              key={id}
              role="link"
              title={t(`about.usage.${id}`)}
              subtitle={`${attribution} · ${licence}`}
              trailingIcon="open-outline"
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
        <FootNote text={t('about.modified')} />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.md },
});

export default AboutScreen;
