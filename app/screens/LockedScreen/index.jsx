import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import { useAccess } from '../../hooks/useAccess.js';

const benefitIcons = {
  alerts: 'notifications-outline',
  checks: 'navigate-outline',
  vehicles: 'truck',
  members: 'people-outline',
};

const getBenefits = (feature) =>
  feature === 'members' ? ['members', 'vehicles'] : ['alerts', 'checks', 'vehicles'];

/** Stands in for a screen whose `feature` is above the contract's tier, and explains the upgrade. */
const LockedScreen = ({ feature, title, hasMenu }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tier } = useAccess();
  return (
    <Screen
      title={title}
      hasMenu={hasMenu}
      isWhite
      accessory={hasMenu && <Badge icon="lock-closed" text={t('locked.badge')} />}
      footer={
        <Button
          icon="document-text-outline"
          title={t('common.viewContract')}
          onPress={() => navigation.navigate('Contract')}
        />
      }
    >
      <ScrollBody>
        <EmptyState
          icon="lock-closed"
          title={t(`locked.title.${feature}`)}
          message={t(tier === 'pro' ? 'locked.intro.pro' : 'locked.intro.basic')}
        />
        <RowGroup variant="muted">
          {getBenefits(feature).map((benefit) => (
            <ListRow
              key={benefit}
              icon={benefitIcons[benefit]}
              title={t(`locked.benefit.${benefit}`)}
              subtitle={t(`locked.benefitDetail.${benefit}`)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" align="center">
          {t('locked.upgradeNote')}
        </AppText>
        <Button
          variant="link"
          title={t('locked.backToMap')}
          onPress={() => navigation.navigate('Main', { screen: 'Map' }, { pop: true })}
        />
      </ScrollBody>
    </Screen>
  );
};

export default LockedScreen;
