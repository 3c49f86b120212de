import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import EmptyFleet from '../../components/vehicles/EmptyFleet.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import SyncRefreshControl from '../../components/SyncRefreshControl.jsx';
import { palette } from '../../constants/theme.js';
import { useContract } from '../../hooks/useContract.js';
import MembersRow from './MembersRow.jsx';
import OverviewList from './OverviewList.jsx';
import { useFleetOverview } from './useFleetOverview.js';

const FleetScreen = () => {
  const { t } = useTranslation();
  const contract = useContract();
  const overview = useFleetOverview();

  return (
    <Screen
      hasMenu
      title={t('common.screen.Fleet')}
      accessory={
        <AppText color={palette.textSecondary} numberOfLines={1}>
          {contract?.organisation_name}
        </AppText>
      }
    >
      {overview.vehicles.length > 0 ? (
        <OverviewList overview={overview} />
      ) : (
        <ScrollBody refreshControl={<SyncRefreshControl />}>
          <StatusBanners />
          <EmptyFleet />
          <MembersRow />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default FleetScreen;
