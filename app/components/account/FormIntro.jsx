import { StyleSheet } from 'react-native';
import { palette, spacing } from '../../constants/theme.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import AppText from '../AppText.jsx';
import Column from '../Column.jsx';
import IconTile from '../IconTile.jsx';

/** The heading of an account form. A compact screen omits the icon, to keep the fields in view. */
const FormIntro = ({ icon, title, message }) => {
  const isCompact = useIsCompactScreen();
  return (
    <Column gap={spacing.xs}>
      {!isCompact && <IconTile icon={icon} size={56} style={styles.icon} />}
      <AppText variant={isCompact ? 'title' : 'display'} role="heading">
        {title}
      </AppText>
      <AppText variant={isCompact ? 'small' : 'body'} color={palette.textSecondary}>
        {message}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  icon: { marginVertical: spacing.sm },
});

export default FormIntro;
