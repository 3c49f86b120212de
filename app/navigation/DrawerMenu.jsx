import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Column from '../components/Column.jsx';
import Divider from '../components/Divider.jsx';
import FootNote from '../components/FootNote.jsx';
import Logo from '../components/Logo.jsx';
import { spacing } from '../constants/theme.js';
import { getRequiredTier } from '../domain/access.js';
import { useAccess } from '../hooks/useAccess.js';
import { useUnreadAlertCount } from '../hooks/useUnreadAlertCount.js';
import DrawerAccountCard from './DrawerAccountCard.jsx';
import DrawerItem from './DrawerItem.jsx';
import { sections } from './sections.js';

const DrawerMenu = ({ state, navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasFeature, isManager } = useAccess();
  const unreadCount = useUnreadAlertCount();
  const visibleSections = Object.entries(sections).filter(
    ([, { isForManagers }]) => isManager || !isForManagers,
  );
  const openSection = (name) => {
    navigation.closeDrawer();
    navigation.navigate(name);
  };
  return (
    <ScrollView
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <Logo size={36} style={styles.logo} />
      <DrawerAccountCard />
      <Column gap={spacing.xs} role="menu" testID="drawer-menu" style={styles.menu}>
        {visibleSections.map(([name, { icon, feature, startsGroup }]) => (
          <Fragment key={name}>
            {startsGroup && <Divider />}
            <DrawerItem
              title={t(`common.screen.${name}`)}
              icon={icon}
              isActive={state.routes[state.index].name === name}
              requiredTier={feature && !hasFeature(feature) ? getRequiredTier(feature) : null}
              unreadCount={name === 'Alerts' ? unreadCount : 0}
              onPress={() => openSection(name)}
            />
          </Fragment>
        ))}
      </Column>
      <FootNote text={t('common.privateCompany')} style={styles.note} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  logo: { padding: spacing.sm },
  menu: { flexGrow: 1 },
  note: { paddingHorizontal: spacing.md },
});

export default DrawerMenu;
