import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccess } from '../hooks/useAccess.js';
import { useSession } from '../hooks/useSession.js';
import AboutScreen from '../screens/AboutScreen/index.jsx';
import CheckResultScreen from '../screens/CheckResultScreen/index.jsx';
import CheckScreen from '../screens/CheckScreen/index.jsx';
import ContractScreen from '../screens/ContractScreen/index.jsx';
import CoverageScreen from '../screens/CoverageScreen/index.jsx';
import CredentialEditScreen from '../screens/CredentialEditScreen/index.jsx';
import FleetZoneScreen from '../screens/FleetZoneScreen/index.jsx';
import InviteScreen from '../screens/InviteScreen/index.jsx';
import MagicLinkScreen from '../screens/MagicLinkScreen/index.jsx';
import NotSavedScreen from '../screens/NotSavedScreen/index.jsx';
import PinPickerScreen from '../screens/PinPickerScreen/index.jsx';
import SetPasswordScreen from '../screens/SetPasswordScreen/index.jsx';
import SignInScreen from '../screens/SignInScreen/index.jsx';
import VehicleDetailScreen from '../screens/VehicleDetailScreen/index.jsx';
import VehicleEditScreen from '../screens/VehicleEditScreen/index.jsx';
import VehicleImportScreen from '../screens/VehicleImportScreen/index.jsx';
import WatchlistScreen from '../screens/WatchlistScreen/index.jsx';
import ZoneDetailScreen from '../screens/ZoneDetailScreen/index.jsx';
import ZoneListScreen from '../screens/ZoneListScreen/index.jsx';
import ScreenGate from './ScreenGate.jsx';
import SectionDrawer from './SectionDrawer.jsx';

const Stack = createNativeStackNavigator();

/** The task screens above the drawer, by the section whose gate they share. */
const gatedScreensBySection = {
  Map: { ZoneDetail: ZoneDetailScreen, ZoneList: ZoneListScreen, Coverage: CoverageScreen },
  Check: { Check: CheckScreen, CheckResult: CheckResultScreen, PinPicker: PinPickerScreen },
  Alerts: { Watchlist: WatchlistScreen },
  Vehicles: {
    VehicleDetail: VehicleDetailScreen,
    VehicleEdit: VehicleEditScreen,
    CredentialEdit: CredentialEditScreen,
    VehicleImport: VehicleImportScreen,
  },
  Fleet: { FleetZone: FleetZoneScreen },
};

// From iOS 26 a swipe anywhere goes back, which would compete with panning a map.
const mapScreenOptions = { fullScreenGestureEnabled: false };
const optionsByScreen = { ZoneDetail: mapScreenOptions, PinPicker: mapScreenOptions };

/** A mailed link can be opened in any state of the session. */
const linkScreens = (
  <>
    <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
  </>
);

/** These work under any contract. Contract is first, so a locked account starts on it. */
const accountScreens = (
  <>
    <Stack.Screen name="Contract" component={ContractScreen} />
    <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    {linkScreens}
  </>
);

const signedOutScreens = (
  <Stack.Group navigationKey="signed-out">
    <Stack.Screen name="SignIn" component={SignInScreen} />
    {linkScreens}
  </Stack.Group>
);

const lockedScreens = <Stack.Group navigationKey="locked">{accountScreens}</Stack.Group>;

const contractScreens = (
  <Stack.Group navigationKey="contract">
    <Stack.Screen name="Main" component={SectionDrawer} />
    {Object.entries(gatedScreensBySection).map(([section, screens]) => (
      <Stack.Group
        key={section}
        screenLayout={({ children }) => <ScreenGate section={section}>{children}</ScreenGate>}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} options={optionsByScreen[name]} />
        ))}
      </Stack.Group>
    ))}
    <Stack.Screen name="NotSaved" component={NotSavedScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    {accountScreens}
  </Stack.Group>
);

/** Registers only the screens that the session and the contract allow, so no other can be reached. */
const RootStack = () => {
  const { status } = useSession();
  const { level } = useAccess();
  const signedInScreens = level === 'locked' ? lockedScreens : contractScreens;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signed_in' ? signedInScreens : signedOutScreens}
    </Stack.Navigator>
  );
};

export default RootStack;
