import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { palette } from '../../constants/theme.js';
import { useSessionPrompts } from '../../hooks/useSessionPrompts.js';
import ListRow from '../ListRow.jsx';
import RowGroup from '../RowGroup.jsx';

/** A `RowGroup` of `children`, followed by Sign out and Delete account. */
const SessionRows = ({ variant, children }) => {
  const { t } = useTranslation();
  const { promptSignOut, promptAccountDeletion, isEndingSession } = useSessionPrompts();
  return (
    <RowGroup variant={variant}>
      {children}
      <ListRow
        icon="log-out-outline"
        title={t('settings.signOut.action')}
        trailingIcon={null}
        isDisabled={isEndingSession}
        onPress={promptSignOut}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('settings.deleteAccount.action')}
        trailingIcon={null}
        accessory={isEndingSession && <ActivityIndicator color={palette.accent} />}
        isDisabled={isEndingSession}
        onPress={promptAccountDeletion}
      />
    </RowGroup>
  );
};

export default SessionRows;
