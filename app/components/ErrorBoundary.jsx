import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette } from '../constants/theme.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import ScrollBody from './ScrollBody.jsx';

const CrashView = () => {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyState
          icon="construct"
          tone="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button icon="refresh" title={t('common.crash.restart')} onPress={() => reloadAppAsync()} />
        </EmptyState>
      </ScrollBody>
    </SafeAreaView>
  );
};

/** Reports a rendering error to `crashReporter` and offers a restart. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    SplashScreen.hide();
    this.props.crashReporter.reportError(error, { operation: 'render' });
  }

  render() {
    return this.state.hasError ? <CrashView /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
});

export default ErrorBoundary;
