import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LanguageSheet from '../../components/account/LanguageSheet.jsx';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import { useRefusedEdits } from '../../hooks/useRefusedEdits.js';
import { languageDetails } from '../../locales/languageDetails.js';
import UnitsSheet from './UnitsSheet.jsx';
import { useSettingsEditor } from './useSettingsEditor.js';

const AppSettings = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { settings, isDisabled } = useSettingsEditor();
  const { refusedEdits } = useRefusedEdits();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionLabel title={t('settings.app')} />
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title={t('settings.language.title')}
          value={languageDetails[i18n.language].name}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="scale-outline"
          title={t('settings.units.title')}
          value={`${settings.weight_unit}, ${settings.distance_unit}`}
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('units')}
        />
        <ListRow
          icon="cloud-upload-outline"
          tone={refusedEdits.length > 0 ? 'danger' : 'accent'}
          title={t('notSaved.title')}
          value={refusedEdits.length}
          onPress={() => navigation.navigate('NotSaved')}
        />
        <ListRow
          icon="earth-outline"
          title={t('coverage.title')}
          onPress={() => navigation.navigate('Coverage')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'units' && <UnitsSheet onClose={closeSheet} />}
    </>
  );
};

export default AppSettings;
