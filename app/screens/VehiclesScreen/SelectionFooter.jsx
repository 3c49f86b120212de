import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Row from '../../components/Row.jsx';
import { useBackButton } from '../../hooks/useBackButton.js';

/** "Select all" takes the vehicles that the search shows. */
const SelectionFooter = ({ selection, shownVehicles }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedIds, vehicleIds, setSelectedIds, stop } = selection;
  const areAllSelected = shownVehicles.every(({ id }) => selectedIds.has(id));
  useBackButton(stop, useIsFocused());

  const toggleAll = () =>
    setSelectedIds(new Set(areAllSelected ? [] : [...selectedIds, ...shownVehicles.map(({ id }) => id)]));

  // The selection stays, for going back from the form and for adding a second credential.
  const addCredential = () => navigation.navigate('CredentialEdit', { vehicleIds });

  return (
    <>
      <Row isSpread canWrap>
        <AppText weight="semiBold" aria-live="polite">
          {t('vehicles.selection.count', { count: vehicleIds.length })}
        </AppText>
        <Button
          variant="link"
          title={t(areAllSelected ? 'vehicles.selection.none' : 'vehicles.selection.all')}
          onPress={toggleAll}
        />
      </Row>
      <Button
        icon="ticket-outline"
        title={t('credentials.add')}
        isDisabled={vehicleIds.length === 0}
        onPress={addCredential}
      />
    </>
  );
};

export default SelectionFooter;
