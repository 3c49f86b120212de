import { useTranslation } from 'react-i18next';
import PasswordRow from '../../components/account/PasswordRow.jsx';
import SessionRows from '../../components/account/SessionRows.jsx';
import Banner from '../../components/Banner.jsx';
import FootNote from '../../components/FootNote.jsx';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import { useContract } from '../../hooks/useContract.js';
import { useDataStore } from '../../hooks/useDataStore.js';
import AlertSettings from './AlertSettings.jsx';
import AppSettings from './AppSettings.jsx';
import ContractRow from './ContractRow.jsx';

/** The navigator does not gate this screen, so that signing out works with an incomplete cache. */
const SettingsScreen = () => {
  const { t } = useTranslation();
  const contract = useContract();
  const isCacheComplete = useDataStore((state) => state.isCacheComplete);
  if (!contract) return null;
  return (
    <Screen title={t('common.screen.Settings')} hasMenu>
      <ScrollBody>
        <StatusBanners />
        {!isCacheComplete && <Banner icon="cloud-download-outline" message={t('settings.notSynced')} />}
        <RowGroup>
          <ListRow
            icon="person-outline"
            title={contract.email}
            subtitle={`${t(`common.role.${contract.role}`)} · ${contract.organisation_name}`}
          />
        </RowGroup>
        <AlertSettings />
        <AppSettings />
        <SectionLabel title={t('settings.account')} />
        <SessionRows>
          <ContractRow contract={contract} />
          <PasswordRow />
        </SessionRows>
        <FootNote text={t('common.privateCompany')} />
      </ScrollBody>
    </Screen>
  );
};

export default SettingsScreen;
