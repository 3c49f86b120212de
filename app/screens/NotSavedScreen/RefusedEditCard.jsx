import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import ListRow from '../../components/ListRow.jsx';
import Row from '../../components/Row.jsx';
import { spacing } from '../../constants/theme.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';

/** `remedy` is from `getRemedy`. Without `onRetry`, the edit cannot be sent again. */
const RefusedEditCard = ({ description, error, remedy, onRetry, onDiscard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const getButtonProps = (title) => ({
    title,
    label: `${title}, ${description.title}`,
    style: styles.button,
  });
  return (
    <Card style={styles.card}>
      <ListRow {...description} style={styles.row} />
      <Banner tone="danger" icon="alert-circle" message={getErrorMessage(error)} />
      <Row gap={spacing.sm} canWrap>
        {remedy && (
          <Button
            variant="accent"
            {...getButtonProps(t(`notSaved.remedy.${remedy.name}`))}
            onPress={() => navigation.navigate(...remedy.route)}
          />
        )}
        {onRetry && <Button variant="secondary" {...getButtonProps(t('common.retry'))} onPress={onRetry} />}
        <Button variant="neutral" {...getButtonProps(t('notSaved.discard'))} onPress={onDiscard} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { minHeight: 0, paddingVertical: 0 },
  button: { flexGrow: 1 },
});

export default RefusedEditCard;
