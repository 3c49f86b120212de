import { useTranslation } from 'react-i18next';
import FieldFrame from '../../components/FieldFrame.jsx';
import ModalSheet from '../../components/ModalSheet.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { useSettingsEditor } from './useSettingsEditor.js';

const unitsBySetting = { weight_unit: ['t', 'kg'], distance_unit: ['km', 'mi'] };

const UnitsSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { settings, saveSettings } = useSettingsEditor();
  return (
    <ModalSheet title={t('settings.units.title')} onClose={onClose}>
      {Object.entries(unitsBySetting).map(([setting, units]) => (
        <FieldFrame key={setting} label={t(`settings.units.${setting}`)}>
          <SegmentedControl
            label={t(`settings.units.${setting}`)}
            options={units.map((unit) => ({ value: unit, title: t(`settings.units.${unit}`) }))}
            value={settings[setting]}
            onChange={(unit) => saveSettings({ [setting]: unit })}
          />
        </FieldFrame>
      ))}
    </ModalSheet>
  );
};

export default UnitsSheet;
