import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import { scrollBodyProps } from '../../components/ScrollBody.jsx';
import { useAccess } from '../../hooks/useAccess.js';
import { usePendingEditCount } from '../../hooks/usePendingEditCount.js';
import { useRefusedEdits } from '../../hooks/useRefusedEdits.js';
import { DEPENDENCY_NOT_SAVED } from '../../sync/editRules.js';
import { UNREADABLE_EDIT } from '../../sync/queueStorage.js';
import { getRemedy } from './getRemedy.js';
import RefusedEditCard from './RefusedEditCard.jsx';
import { useEditDescriber } from './useEditDescriber.js';
import { useRefusedEditActions } from './useRefusedEditActions.js';

// A dependant is sent by itself once its vehicle is saved.
const UNSENDABLE_CODES = [UNREADABLE_EDIT, DEPENDENCY_NOT_SAVED];

/** Says "Everything is saved" only when the queue is empty too. */
const NoRefusals = () => {
  const { t } = useTranslation();
  const pendingCount = usePendingEditCount();
  return pendingCount === 0 ? (
    <EmptyState icon="cloud-done" title={t('notSaved.empty.title')} message={t('notSaved.empty.message')} />
  ) : (
    <EmptyState
      icon="cloud-upload"
      title={t('notSaved.pending.title', { count: pendingCount })}
      message={t('notSaved.pending.message')}
    />
  );
};

const NotSavedScreen = () => {
  const { t } = useTranslation();
  const { canEdit } = useAccess();
  const { refusedEdits } = useRefusedEdits();
  const { retryEdits, discardEdits } = useRefusedEditActions();
  const describeEdit = useEditDescriber();

  const renderEdit = ({ item: edit }) => (
    <RefusedEditCard
      description={describeEdit(edit)}
      error={edit.error}
      remedy={canEdit ? getRemedy(edit, refusedEdits) : null}
      onRetry={canEdit && !UNSENDABLE_CODES.includes(edit.error.code) ? () => retryEdits([edit]) : undefined}
      onDiscard={() => discardEdits([edit])}
    />
  );

  const footer = refusedEdits.length > 1 && (
    <Row canWrap>
      {canEdit && (
        <Button
          variant="link"
          title={t('notSaved.retryAll')}
          onPress={() => retryEdits(refusedEdits)}
          style={styles.button}
        />
      )}
      <Button
        variant="link"
        title={t('notSaved.discardAll')}
        onPress={() => discardEdits(refusedEdits)}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen title={t('notSaved.title')} footer={footer}>
      <FlatList
        {...scrollBodyProps}
        data={refusedEdits}
        renderItem={renderEdit}
        ListHeaderComponent={
          refusedEdits.length > 0 && (
            <AppText variant="small">{t(canEdit ? 'notSaved.intro' : 'errors.contract_read_only')}</AppText>
          )
        }
        ListEmptyComponent={NoRefusals}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default NotSavedScreen;
