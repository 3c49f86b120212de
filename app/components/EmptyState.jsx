import { StyleSheet } from 'react-native';
import { palette, spacing } from '../constants/theme.js';
import { useIsCompactScreen } from '../hooks/useIsCompactScreen.js';
import AppText from './AppText.jsx';
import Column from './Column.jsx';
import RoadIllustration from './RoadIllustration.jsx';

/** An empty or failed state. `children` are what to do next, usually a `Button`. */
const EmptyState = ({ icon, tone, title, message, children }) => {
  const isCompact = useIsCompactScreen();
  return (
    <Column gap={spacing.sm} style={styles.container}>
      <RoadIllustration icon={icon} tone={tone} scale={isCompact ? 0.7 : 1.1} />
      <AppText variant={isCompact ? 'heading' : 'title'} role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color={palette.textSecondary} align="center">
          {message}
        </AppText>
      )}
      {children && (
        <Column gap={spacing.sm} style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});

export default EmptyState;
