import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import VehiclePicker from '../../components/VehiclePicker.jsx';
import { addRecentPlaces, createStop } from '../../domain/trips/places.js';
import { useDays } from '../../hooks/useDays.js';
import { useDevicePreference } from '../../hooks/useDevicePreference.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt.js';
import DayField from './DayField.jsx';
import { getInitialValues, hasUserInput, isEntryBlank } from './formValues.js';
import RouteField from './RouteField.jsx';
import StopList from './StopList.jsx';
import { useCheckVehicle } from './useCheckVehicle.js';
import { useStopFields } from './useStopFields.js';

/** The result screen leaves for Trips only after it has saved the form's values. */
const isSaveAction = ({ payload }) => payload?.params?.screen === 'Trips';

const CheckForm = ({ trip, isRepeat, isDeleted, firstPlace, pin, triedVehicle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key: formRouteKey } = useRoute();
  const { tomorrow } = useDays();
  const { createId } = useEdits();
  const [recentPlaces, setRecentPlaces] = useDevicePreference('recentPlaces', []);
  const scrollViewRef = useRef(null);

  const form = useForm({ defaultValues: getInitialValues({ trip, isRepeat, firstPlace, tomorrow }) });
  const { control, formState, getValues, handleSubmit } = form;
  const { vehicle, setVehicleId } = useCheckVehicle({ control, isNewCheck: !trip, triedVehicle });
  const stopFields = useStopFields(form, pin);
  const route = useWatch({ control, name: 'route' });

  useUnsavedChangesPrompt(trip ? formState.isDirty : hasUserInput(stopFields.entries, route), isSaveAction);

  const showResult = async () => {
    Keyboard.dismiss();
    if (!(await stopFields.resolveStops()) || !navigation.isFocused()) return;
    const values = getValues();
    const places = values.stops.map(({ entry }) => entry.place).filter(Boolean);
    setRecentPlaces(addRecentPlaces(recentPlaces, places));
    navigation.navigate('CheckResult', {
      formRouteKey,
      tripId: isRepeat ? undefined : trip?.id,
      draft: {
        ...values,
        name: trip?.name,
        vehicle_id: vehicle?.id ?? null,
        stops: places.map((place, order) => createStop(place, createId(), order)),
      },
    });
  };

  // The day cannot take the keyboard focus, which is what scrolls a stop with an error into view.
  const showErrors = (errors) => {
    if (errors.date) scrollViewRef.current?.scrollTo({ y: 0 });
  };

  const tripTitle = t(isRepeat ? 'check.form.repeatTitle' : 'check.form.editTitle');
  const stopCount = Math.max(1, stopFields.entries.filter((entry) => !isEntryBlank(entry)).length);
  const submitButton = (
    <Button
      icon="navigate"
      title={t('check.form.submit', { count: stopCount })}
      isBusy={formState.isSubmitting}
      onPress={() => handleSubmit(showResult, showErrors)()}
    />
  );

  return (
    <Screen title={trip ? tripTitle : t('common.screen.Check')} isWhite footer={submitButton}>
      <ScrollBody ref={scrollViewRef}>
        <StatusBanners />
        {isDeleted && <Banner tone="warning" icon="trash-outline" title={t('trips.missingTitle')} />}
        <VehiclePicker label={t('common.vehiclePicker.label')} vehicle={vehicle} onChange={setVehicleId} />
        <DayField control={control} />
        <StopList
          control={control}
          stopFields={stopFields}
          recentPlaces={recentPlaces}
          scrollViewRef={scrollViewRef}
        />
        <RouteField control={control} onAttach={stopFields.fillFromRoute} />
      </ScrollBody>
    </Screen>
  );
};

export default CheckForm;
