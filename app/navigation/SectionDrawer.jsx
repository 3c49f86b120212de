import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { responsiveWidth } from 'react-native-responsive-dimensions';
import { palette, radii } from '../constants/theme.js';
import AlertsScreen from '../screens/AlertsScreen/index.jsx';
import FleetScreen from '../screens/FleetScreen/index.jsx';
import MapScreen from '../screens/MapScreen/index.jsx';
import MembersScreen from '../screens/MembersScreen/index.jsx';
import SettingsScreen from '../screens/SettingsScreen/index.jsx';
import TripsScreen from '../screens/TripsScreen/index.jsx';
import VehiclesScreen from '../screens/VehiclesScreen/index.jsx';
import DrawerMenu from './DrawerMenu.jsx';
import ScreenGate from './ScreenGate.jsx';

const DRAWER_WIDTH_PERCENT = 75;
const MIN_DRAWER_WIDTH = 272;

const Drawer = createDrawerNavigator();

const renderMenu = (menuProps) => <DrawerMenu {...menuProps} />;

const renderGate = ({ route, children }) => (
  <ScreenGate section={route.name} hasMenu>
    {children}
  </ScreenGate>
);

const SectionDrawer = () => {
  const { t } = useTranslation();
  const width = Math.max(responsiveWidth(DRAWER_WIDTH_PERCENT), MIN_DRAWER_WIDTH);
  const screenOptions = {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: { width, borderTopRightRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
    overlayColor: palette.backdrop,
    overlayAccessibilityLabel: t('common.close'),
  };
  return (
    <Drawer.Navigator drawerContent={renderMenu} screenOptions={screenOptions}>
      {/* An edge swipe pans the map. */}
      <Drawer.Screen name="Map" component={MapScreen} options={{ swipeEnabled: false }} />
      <Drawer.Group screenLayout={renderGate}>
        <Drawer.Screen name="Alerts" component={AlertsScreen} />
        <Drawer.Screen name="Trips" component={TripsScreen} />
        <Drawer.Screen name="Vehicles" component={VehiclesScreen} />
        <Drawer.Screen name="Fleet" component={FleetScreen} />
        <Drawer.Screen name="Members" component={MembersScreen} />
      </Drawer.Group>
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
};

export default SectionDrawer;
