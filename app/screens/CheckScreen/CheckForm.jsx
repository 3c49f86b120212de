import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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

const CheckForm = ({ trip, isRepeat = false, firstPlace, pin }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { tomorrow } = useDays();
  const { createId } = useEdits();
  const [recentPlaces, setRecentPlaces] = useDevicePreference('recentPlaces', []);
  const scrollViewRef = useRef(null);

  const form = useForm({ defaultValues: getInitialValues({ trip, isRepeat, firstPlace, tomorrow }) });
  const { control, formState, getValues, handleSubmit } = form;
  const { vehicle, setVehicleId } = useCheckVehicle(control, !trip);
  const stopFields = useStopFields(form, pin);
  const route = useWatch({ control, name: 'route' });

  // Saving from the result closes this screen while it is not focused, and must not ask.
  useUnsavedChangesPrompt(isFocused && (trip ? formState.isDirty : hasUserInput(stopFields.entries, route)));

  const showResult = async () => {
    Keyboard.dismiss();
    if (!(await stopFields.resolveStops()) || !navigation.isFocused()) return;
    const values = getValues();
    const places = values.stops.map(({ entry }) => entry.place).filter(Boolean);
    setRecentPlaces(addRecentPlaces(recentPlaces, places));
    navigation.navigate('CheckResult', {
      tripId: isRepeat ? undefined : trip?.id,
      draft: {
        ...values,
        name: trip?.name,
        vehicle_id: vehicle?.id ?? null,
        stops: places.map((place, order) => createStop(place, createId(), order)),
      },
    });
  };

  const tripTitle = t(isRepeat ? 'check.form.repeatTitle' : 'check.form.editTitle');
  const stopCount = Math.max(1, stopFields.entries.filter((entry) => !isEntryBlank(entry)).length);
  const submitButton = (
    <Button
      icon="navigate"
      title={t('check.form.submit', { count: stopCount })}
      isBusy={formState.isSubmitting}
      onPress={handleSubmit(showResult)}
    />
  );

  return (
    <Screen title={trip ? tripTitle : t('common.screen.Check')} isWhite footer={submitButton}>
      <ScrollBody ref={scrollViewRef}>
        <StatusBanners />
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
