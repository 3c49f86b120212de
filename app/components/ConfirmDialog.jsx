import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import IconTile from './IconTile.jsx';
import Overlay from './Overlay.jsx';
import Row from './Row.jsx';

const ConfirmDialog = ({
  title,
  message,
  confirmTitle,
  cancelTitle,
  icon = 'help',
  isDestructive = false,
  onAnswer,
}) => {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={() => onAnswer(false)} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={64} isRound />
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          <AppText color={palette.textSecondary} align="center">
            {message}
          </AppText>
        </ScrollView>
        <Row canWrap align="stretch">
          <Button
            variant="neutral"
            title={cancelTitle ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'danger' : 'accent'}
            title={confirmTitle}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </Row>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  content: { alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

export default ConfirmDialog;
