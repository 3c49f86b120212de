import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import CredentialList from '../../components/credentials/CredentialList.jsx';
import ReadOnlyNote from '../../components/vehicles/ReadOnlyNote.jsx';
import VehicleLimitBanner from '../../components/vehicles/VehicleLimitBanner.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import { getFreeSlotCount } from '../../domain/vehicleFields.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useEdits } from '../../hooks/useEdits.js';
import { useExclusiveRunner } from '../../hooks/useExclusiveRunner.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt.js';
import { toFormValues, toVehicleFields } from './formValues.js';
import { useFieldScroll } from './useFieldScroll.js';
import { useVehicleActions } from './useVehicleActions.js';
import VehicleFields from './VehicleFields.jsx';

/** `storedVehicle` is null for a vehicle that is not in the fleet. */
const VehicleForm = ({ initialVehicle, storedVehicle, focusField, isDraft }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { canEditVehicles, vehicleLimit } = useAccess();
  const { createId } = useEdits();
  const { saveVehicle, deleteVehicle } = useVehicleActions();
  const runExclusively = useExclusiveRunner();
  const { scrollRef, recordOffset, scrollToFirstError } = useFieldScroll(focusField);
  const weightUnit = useSettings().settings.weight_unit;
  const [vehicleId] = useState(() => initialVehicle?.id ?? createId());
  // Fixed at mount, so that the form does not change while it slides away after saving or deleting.
  const [wasStored] = useState(Boolean(storedVehicle));
  const otherVehicleCount = useRecords('vehicles').filter(({ id }) => id !== vehicleId).length;
  const [isDeleting, setIsDeleting] = useState(false);

  const { control, handleSubmit, trigger, formState } = useForm({
    defaultValues: toFormValues(initialVehicle, { weightUnit, decimalSeparator: formatNumber(0.5)[1] }),
  });
  const allowLeaving = useUnsavedChangesPrompt(formState.isDirty);

  // A refused edit opens with its error already marked.
  useEffect(() => {
    if (isDraft) trigger();
  }, [isDraft, trigger]);

  const submitForm = (onSaved) =>
    runExclusively(
      handleSubmit(async (values) => {
        if (!(await saveVehicle({ ...toVehicleFields(values, weightUnit), id: vehicleId }))) return;
        allowLeaving();
        onSaved();
      }, scrollToFirstError),
    );

  const deleteAndLeave = async () => {
    setIsDeleting(true);
    const isDeleted = await deleteVehicle(storedVehicle);
    setIsDeleting(isDeleted);
    if (!isDeleted) return;
    allowLeaving();
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'VehicleDetail';
    navigation.pop(isAboveDetail ? 2 : 1);
  };

  const isOverLimit = !storedVehicle && getFreeSlotCount(otherVehicleCount, vehicleLimit) === 0;
  const renderFooter = () => {
    if (!canEditVehicles) return <ReadOnlyNote />;
    if (isOverLimit) return <VehicleLimitBanner />;
    return (
      <Button
        title={t('vehicles.save')}
        isBusy={formState.isSubmitting}
        onPress={() => submitForm(navigation.goBack)}
      />
    );
  };
  const isDeletedElsewhere = wasStored && !storedVehicle && !isDeleting;
  const canDelete = canEditVehicles && wasStored && storedVehicle;

  return (
    <Screen
      isWhite
      title={t(initialVehicle ? 'vehicles.edit' : 'vehicles.add')}
      actions={
        canDelete ? (
          <IconButton icon="trash-outline" label={t('vehicles.delete.action')} onPress={deleteAndLeave} />
        ) : null
      }
      footer={renderFooter()}
    >
      <ScrollBody ref={scrollRef}>
        {isDeletedElsewhere && (
          <Banner
            tone="warning"
            icon="trash-outline"
            title={t('vehicles.missing.title')}
            message={t('vehicles.missing.message')}
          />
        )}
        <VehicleFields
          control={control}
          vehicleId={vehicleId}
          focusField={focusField}
          onGroupLayout={recordOffset}
        />
        {wasStored && !isDeletedElsewhere && <CredentialList vehicleId={vehicleId} variant="outlined" />}
        {!wasStored && canEditVehicles && !isOverLimit && (
          <Button
            variant="dashed"
            icon="add"
            title={t('vehicles.saveAndAddCredential')}
            isDisabled={formState.isSubmitting}
            onPress={() =>
              submitForm(() => navigation.replace('CredentialEdit', { vehicleIds: [vehicleId] }))
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default VehicleForm;
