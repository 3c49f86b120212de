import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import Column from '../../components/Column.jsx';
import DataAgeLabel from '../../components/DataAgeLabel.jsx';
import Disclaimer from '../../components/Disclaimer.jsx';
import FootNote from '../../components/FootNote.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import VehiclePicker from '../../components/VehiclePicker.jsx';
import { spacing } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useShareTrip } from '../../hooks/useShareTrip.js';
import { useTripCheck } from '../../hooks/useTripCheck.js';
import { describeCheckScope, describeRouteWarnings, getDefaultTripName } from '../../locales/tripText.js';
import CheckHeadline from './CheckHeadline.jsx';
import CheckTimeline from './CheckTimeline.jsx';
import PassingVehicles from './PassingVehicles.jsx';
import SaveTripButton from './SaveTripButton.jsx';
import TripMap from './TripMap.jsx';

/** `trip` is what is checked: a draft, or `savedTrip` itself. Another vehicle can be tried before saving. */
const CheckResult = ({ tripId, trip, savedTrip, triedVehicleId, onTryVehicle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { tomorrow } = useDays();
  const { canEdit, canEditTrip } = useAccess();
  const shareTrip = useShareTrip();
  const { check, vehicle } = useTripCheck(trip, triedVehicleId);

  const name = trip.name ?? getDefaultTripName(trip);
  const isDraft = trip !== savedTrip;
  const vehicleId = vehicle?.id ?? null;
  const canSave = savedTrip ? canEditTrip(savedTrip) : canEdit;
  const hasChanges = isDraft || vehicleId !== trip.vehicle_id;

  const actions = (
    <>
      {!isDraft && canSave && (
        <IconButton
          icon="create-outline"
          label={t('trips.edit')}
          onPress={() => navigation.navigate('Check', { tripId: trip.id })}
        />
      )}
      <IconButton
        icon="share-outline"
        label={t('trips.share')}
        onPress={() => shareTrip({ trip: { ...trip, name }, check, vehicle })}
      />
    </>
  );
  const renderFooter = () => {
    if (canSave && hasChanges)
      return (
        <SaveTripButton
          tripId={tripId}
          trip={trip}
          isSaved={Boolean(savedTrip)}
          name={name}
          vehicleId={vehicleId}
        />
      );
    if (check.status !== 'past' || isDraft || !canEdit) return null;
    return (
      <Button
        icon="repeat"
        title={t('trips.repeat')}
        onPress={() => navigation.navigate('Check', { tripId: trip.id, isRepeat: true })}
      />
    );
  };

  return (
    <Screen title={trip.name ?? t('check.result.title')} isWhite actions={actions} footer={renderFooter()}>
      <ScrollBody>
        <CheckHeadline check={check} />
        <StatusBanners hasSyncBanner={false} />
        {trip.date > tomorrow && (
          <Banner tone="neutral" icon="calendar-outline" message={t('check.noticesNotKnown')} />
        )}
        {describeRouteWarnings(check, { t, format }).map((message) => (
          <Banner key={message} tone="warning" icon="warning" message={message} />
        ))}
        <Column gap={6}>
          <VehiclePicker
            label={format.formatRelativeDay(trip.date)}
            vehicle={vehicle}
            onChange={onTryVehicle}
          />
          <DataAgeLabel />
        </Column>
        <PassingVehicles check={check} date={trip.date} vehicle={vehicle} onSelect={onTryVehicle} />
        <TripMap trip={trip} />
        <CheckTimeline check={check} trip={trip} vehicle={vehicle} />
        <Column gap={spacing.sm}>
          {describeCheckScope(check, t).map((text) => (
            <FootNote key={text} icon="git-branch-outline" text={text} />
          ))}
          <Disclaimer />
          <Button
            variant="link"
            title={t('check.result.coverage')}
            onPress={() => navigation.navigate('Coverage')}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
};

export default CheckResult;
