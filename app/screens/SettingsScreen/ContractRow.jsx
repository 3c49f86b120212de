import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge.jsx';
import ListRow from '../../components/ListRow.jsx';
import { contractStyles } from '../../constants/contractStyles.js';
import { getContractState } from '../../domain/contractState.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';

const ContractRow = ({ contract }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getContractState(contract, useAccess().level);
  const isCompact = useIsCompactScreen();
  const title = t('common.screen.Contract');
  const summary = `${t(`common.tier.${contract.tier}`)} · ${t(`contract.state.${state}`)}`;
  return (
    <ListRow
      icon="document-text-outline"
      title={title}
      label={`${title}, ${summary}`}
      subtitle={isCompact && summary}
      accessory={!isCompact && <Badge {...contractStyles[state]} text={summary} style={styles.badge} />}
      onPress={() => navigation.navigate('Contract')}
    />
  );
};

const styles = StyleSheet.create({
  badge: { maxWidth: '45%' },
});

export default ContractRow;
