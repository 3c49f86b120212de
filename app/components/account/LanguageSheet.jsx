import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../domain/languages.js';
import { DEVICE_LANGUAGE, useLanguageChoice } from '../../hooks/useLanguageChoice.js';
import { useRequestRunner } from '../../hooks/useRequestRunner.js';
import { languageDetails } from '../../locales/languageDetails.js';
import ChoiceSheet from '../ChoiceSheet.jsx';

/** Lists each language under its own name, so that it can be found whatever language is showing. */
const LanguageSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { choice, setChoice, deviceLanguage } = useLanguageChoice();
  const { runRequest } = useRequestRunner();
  const options = [
    {
      value: DEVICE_LANGUAGE,
      title: t('settings.language.device'),
      subtitle: languageDetails[deviceLanguage].name,
    },
    ...LANGUAGES.map((language) => ({ value: language, title: languageDetails[language].name })),
  ];
  return (
    <ChoiceSheet
      title={t('settings.language.title')}
      options={options}
      value={choice}
      onChange={(newChoice) => runRequest(() => setChoice(newChoice))}
      onClose={onClose}
    />
  );
};

export default LanguageSheet;
