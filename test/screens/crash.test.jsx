import { render, screen, userEvent } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import ErrorBoundary from '../../app/components/ErrorBoundary.jsx';
import '../../app/locales/i18n.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const renderError = new Error('Rendering failed');

const FailingScreen = () => {
  throw renderError;
};

const renderFailingScreen = () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { reportError: jest.fn() };
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return crashReporter;
};

test('a rendering error reaches the crash reporter', () => {
  const crashReporter = renderFailingScreen();

  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError, { operation: 'render' });
});

test('after a rendering error the user can restart the app', async () => {
  renderFailingScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Restart the app' }));

  expect(reloadAppAsync).toHaveBeenCalled();
});
