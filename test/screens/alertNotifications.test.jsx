import { act, screen, waitFor } from '@testing-library/react-native';
import { buildContract, buildNotice, buildTrip, buildVehicle, buildZone } from '../support/builders.js';
import { enterStop, submitCheck } from '../support/checkSteps.js';
import { pressButton } from '../support/screenSteps.js';
import { createFakeNotifications } from '../support/fakeNotifications.js';
import { openSection, renderApp, syncApp } from '../support/renderApp.jsx';

const records = {
  zones: [buildZone()],
  notices: [buildNotice()],
  trips: [buildTrip()],
  vehicles: [buildVehicle()],
};

const renderWith = (notifications, contract) => renderApp({ contract, records, services: { notifications } });
const findUnreadAlert = () => screen.findByLabelText(/^Unread, Berlin, Ban/);

test('a press that launches the app opens Alerts', async () => {
  const notifications = createFakeNotifications();
  notifications.press();
  await renderWith(notifications);
  expect(await findUnreadAlert()).toBeOnTheScreen();
});

test('a press opens Alerts from a screen above the drawer', async () => {
  const notifications = createFakeNotifications();
  const { user } = await renderWith(notifications);
  await openSection(user, 'Contract');
  act(() => notifications.press());
  expect(await findUnreadAlert()).toBeOnTheScreen();
});

test('a press under a locked contract is ignored', async () => {
  // React Navigation logs an action that no navigator handles.
  const logError = jest.spyOn(console, 'error');
  const notifications = createFakeNotifications();
  notifications.press();
  await renderWith(notifications, buildContract({ status: 'cancelled', access: 'locked' }));
  expect(screen.queryByLabelText(/^Open menu/)).not.toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
  logError.mockRestore();
});

test('the permission is requested for the first watched zone only', async () => {
  const notifications = createFakeNotifications({ permission: 'requestable', promptAnswer: 'requestable' });
  const { runtime, user } = await renderWith(notifications);
  await openSection(user, 'Alerts');
  await pressButton(user, 'Watchlist');
  expect(notifications.requestPermission).not.toHaveBeenCalled();
  // Watches, unwatches and watches again.
  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await user.press(screen.getByLabelText('Watch Berlin'));
    await syncApp(runtime);
  }
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('the permission is requested for a saved trip', async () => {
  const notifications = createFakeNotifications({ permission: 'requestable' });
  const { user } = await renderWith(notifications);
  await openSection(user, 'Check destination');
  await enterStop(user, 1, '52.5, 13.4');
  await submitCheck(user);
  await pressButton(user, 'Save trip');
  await pressButton(user, 'Save');
  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});

test('on a new phone, the banner asks for the permission and the alert follows', async () => {
  const notifications = createFakeNotifications({ permission: 'requestable' });
  const { user } = await renderWith(notifications);
  await openSection(user, 'Alerts');
  await pressButton(user, 'Allow notifications');
  await waitFor(() => expect(notifications.listDelivered()).toHaveLength(1));
  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});
