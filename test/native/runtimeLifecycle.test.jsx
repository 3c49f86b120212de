import { act, renderHook, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { RuntimeContext } from '../../app/context/RuntimeContext.jsx';
import { useAccess } from '../../app/hooks/useAccess.js';
import { useRecords } from '../../app/hooks/useRecords.js';
import { useRefusedEdits } from '../../app/hooks/useRefusedEdits.js';
import { useRuntimeLifecycle } from '../../app/hooks/useRuntimeLifecycle.js';
import { useSelectedVehicle } from '../../app/hooks/useSelectedVehicle.js';
import { useSession } from '../../app/hooks/useSession.js';
import { useSettings } from '../../app/hooks/useSettings.js';
import { useZoneIndex } from '../../app/hooks/useZoneIndex.js';
import { buildContract, buildVehicle, buildZone } from '../support/builders.js';
import { createDevice } from '../support/device.js';
import { createFakeApi } from '../support/fakeApi.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: () => {} })) }));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'uk' }, { languageCode: 'pl' }],
  useCalendars: () => [{ timeZone: 'Europe/Warsaw' }],
}));

const useAppData = () => {
  useRuntimeLifecycle();
  return {
    access: useAccess(),
    session: useSession(),
    vehicles: useRecords('vehicles'),
    zoneIndex: useZoneIndex(),
    ...useSettings(),
    ...useSelectedVehicle(),
    ...useRefusedEdits(),
  };
};

const launchApp = async () => {
  const api = createFakeApi({ records: { zones: [buildZone()] } });
  const { runtime } = createDevice({ adapter: api.adapter });
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  const useCountedAppData = jest.fn(useAppData);
  const { result } = renderHook(useCountedAppData, { wrapper });
  await waitFor(() => expect(api.getRecords('settings')[0].time_zone).toBe('Europe/Warsaw'));
  await act(runtime.sync);
  return { api, runtime, result, getRenderCount: () => useCountedAppData.mock.calls.length };
};

const emitAppState = (appState) => act(() => AppState.addEventListener.mock.lastCall[1](appState));
const emitConnection = (isConnected) => act(() => addNetworkStateListener.mock.lastCall[0]({ isConnected }));

it('syncs at launch, and adopts the first device language that the app has', async () => {
  const { result } = await launchApp();
  expect(result.current).toMatchObject({ session: { status: 'signed_in' }, settings: { language: 'pl' } });
});

it('rechecks the contract on return to the foreground', async () => {
  const { api, result } = await launchApp();
  emitAppState('background');
  api.setContract(buildContract({ access: 'locked' }));

  emitAppState('active');

  await waitFor(() => expect(result.current.access.level).toBe('locked'));
});

it('syncs when the connection returns', async () => {
  const { api, result } = await launchApp();
  emitConnection(false);
  api.putRecords('vehicles', [buildVehicle()]);

  emitConnection(true);

  await waitFor(() => expect(result.current.vehicles).toHaveLength(1));
});

it('renders nothing again in a sync with no changes', async () => {
  const { runtime, getRenderCount } = await launchApp();
  const renderCount = getRenderCount();

  await act(runtime.sync);

  expect(getRenderCount()).toBe(renderCount);
});
