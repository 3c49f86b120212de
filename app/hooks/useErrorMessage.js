import { useTranslation } from 'react-i18next';

/** Returns a function that words an error, or anything else with a `code`, for the user. */
export const useErrorMessage = () => {
  const { t } = useTranslation();
  return (error) => t([`errors.${error?.code}`, 'errors.unknown']);
};
