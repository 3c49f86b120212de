import { useTranslation } from 'react-i18next';

import ActionSheet from '../../components/ActionSheet.jsx';

const StopMenu = ({
  index,
  stopFields: { entries, moveStop, removeStop, setPlace },
  onChooseOnMap,
  onClose,
}) => {
  const { t } = useTranslation();
  const actions = [
    {
      icon: 'map-outline',
      title: t(entries[index].place ? 'check.form.moveOnMap' : 'check.form.chooseOnMap'),
      onPress: onChooseOnMap,
    },
    index > 0 && {
      icon: 'arrow-up',
      title: t('check.form.moveUp'),
      onPress: () => moveStop(index, index - 1),
    },
    index < entries.length - 1 && {
      icon: 'arrow-down',
      title: t('check.form.moveDown'),
      onPress: () => moveStop(index, index + 1),
    },
    (entries.length > 1 || entries[index].place) && {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('check.form.removeStop'),
      // The form always keeps one field.
      onPress: () => (entries.length > 1 ? removeStop(index) : setPlace(index, null)),
    },
  ];
  return (
    <ActionSheet
      title={t('check.form.stop', { number: index + 1 })}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
};

export default StopMenu;
