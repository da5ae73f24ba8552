import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.jsx';
import { IconButton } from '../components/IconButton.jsx';
import { usePalette } from '../hooks/usePalette.js';
import { AppsScreen } from './screens/AppsScreen.jsx';
import { HistoryScreen } from './screens/HistoryScreen.jsx';
import { TodayScreen } from './screens/TodayScreen.jsx';
import { arcHeader, headerOptions } from './theme.js';

const Tab = createBottomTabNavigator();
const ICONS = { Today: 'chevrons-down', Apps: 'grid', History: 'bar-chart-2' };
const TAB_BAR_HEIGHT = 64;

export function Tabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ navigation, route }) => ({
        ...headerOptions,
        headerRightContainerStyle: { paddingRight: 4 },
        headerRight: () => (
          <IconButton
            icon="settings"
            label="Settings"
            tone="onHome"
            onPress={() => navigation.navigate('Settings')}
          />
        ),
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[route.name]} tone={focused ? 'onHome' : 'tabIdle'} />
        ),
        tabBarInactiveTintColor: palette.tabIdle,
        tabBarActiveBackgroundColor: palette.arc,
        tabBarLabelStyle: { fontSize: 14, lineHeight: 20 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={arcHeader(palette)} />
      <Tab.Screen name="Apps" component={AppsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}
