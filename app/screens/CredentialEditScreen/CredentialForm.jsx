import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import CheckboxIcon from '../../components/CheckboxIcon.jsx';
import Column from '../../components/Column.jsx';
import ReadOnlyNote from '../../components/vehicles/ReadOnlyNote.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import { scrollBodyProps } from '../../components/ScrollBody.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import VehicleSummary from '../../components/VehicleSummary.jsx';
import { spacing } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useDays } from '../../hooks/useDays.js';
import { useExclusiveRunner } from '../../hooks/useExclusiveRunner.js';
import { useIdSelection } from '../../hooks/useIdSelection.js';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt.js';
import CredentialFields from './CredentialFields.jsx';
import { useCredentialActions } from './useCredentialActions.js';

/** `credential` is null when adding. With several `vehicles`, the user can untick some. */
const CredentialForm = ({ vehicles, credential, initialType, isStored }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useDays();
  const { canEditVehicles } = useAccess();
  const { updateCredential, addCredential, deleteCredential } = useCredentialActions();
  const runExclusively = useExclusiveRunner();
  const { selectedIds: excludedIds, toggleId, setSelectedIds: setExcludedIds } = useIdSelection();
  const chosenVehicles = vehicles.filter(({ id }) => !excludedIds.has(id));
  const hasManyVehicles = vehicles.length > 1;

  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      type: initialType && {
        kind: initialType.kind,
        scheme_id: initialType.scheme_id,
        zone_id: initialType.zone_id,
      },
      label: credential?.label ?? '',
      valid_from: credential?.valid_from ?? today,
      valid_to: credential?.valid_to ?? null,
    },
  });
  const allowLeaving = useUnsavedChangesPrompt(formState.isDirty || excludedIds.size > 0);

  const leaveIfDone = (isDone) => {
    if (!isDone) return;
    allowLeaving();
    navigation.goBack();
  };

  const saveForm = async ({ type, label, ...dates }) => {
    const fields = { ...type, ...dates, label: label.trim() || null };
    leaveIfDone(
      await (credential
        ? updateCredential({ ...credential, ...fields })
        : addCredential(fields, chosenVehicles)),
    );
  };

  const renderVehicle = ({ item: vehicle }) => (
    <Card
      variant="outlined"
      role="checkbox"
      label={vehicle.plate}
      aria-checked={!excludedIds.has(vehicle.id)}
      onPress={() => toggleId(vehicle.id)}
      style={styles.vehicle}
    >
      <VehicleSummary vehicle={vehicle} />
      <CheckboxIcon isChecked={!excludedIds.has(vehicle.id)} />
    </Card>
  );

  const toggleAllButton = (
    <Button
      variant="link"
      title={t(excludedIds.size === 0 ? 'vehicles.selection.none' : 'vehicles.selection.all')}
      onPress={() => setExcludedIds(new Set(excludedIds.size === 0 ? vehicles.map(({ id }) => id) : []))}
    />
  );
  const saveButton = (
    <Button
      title={
        hasManyVehicles
          ? t('credentials.addToVehicles', { count: chosenVehicles.length })
          : t('credentials.save')
      }
      isBusy={formState.isSubmitting}
      isDisabled={chosenVehicles.length === 0}
      onPress={() => runExclusively(handleSubmit(saveForm))}
    />
  );
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t('credentials.delete.action')}
      onPress={async () => leaveIfDone(await deleteCredential(credential.id))}
    />
  );

  return (
    <Screen
      isWhite
      title={t(credential ? 'credentials.edit' : 'credentials.add')}
      actions={isStored && canEditVehicles ? deleteButton : null}
      footer={canEditVehicles ? saveButton : <ReadOnlyNote />}
    >
      <FlatList
        {...scrollBodyProps}
        data={hasManyVehicles ? vehicles : []}
        keyExtractor={(vehicle) => vehicle.id}
        renderItem={renderVehicle}
        ListHeaderComponent={
          <Column>
            {!hasManyVehicles && (
              <Card variant="muted" style={styles.vehicle}>
                <VehicleSummary vehicle={vehicles[0]} />
              </Card>
            )}
            <CredentialFields control={control} />
            {hasManyVehicles && (
              <SectionLabel title={t('common.screen.Vehicles')} accessory={toggleAllButton} />
            )}
          </Column>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  vehicle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
});

export default CredentialForm;
