import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Disc3 from 'lucide-react-native/icons/disc-3';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProgressionsScreen } from '@/screens/Progressions';
import { SettingsScreen } from '@/screens/Settings';
import { ToolsScreen } from '@/screens/Tools';
import { TutorScreen } from '@/screens/Tutor';
import { needsPlan } from '@/stores/accountStore';
import { useSessionStore } from '@/stores/sessionStore';
import { fontFamilies } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import type { RootScreenProps, TabParamList } from './routes';

const TAB_BAR_HEIGHT = 54;
const TAB_ICONS = { Tutor: MessageCircle, Tools: LayoutGrid, Progressions: Disc3, Settings };

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs({ navigation }: RootScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const account = useSessionStore((state) => state.account);

  function openPaywallIfNeeded(event: { preventDefault(): void }) {
    if (!account || !needsPlan(account)) return;
    // The default action runs after this listener, and would close the paywall again.
    event.preventDefault();
    navigation.navigate('Tabs', { screen: 'Tutor' });
    navigation.navigate('Paywall');
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => {
        const Icon = TAB_ICONS[route.name];
        const title = t(`common.tabs.${route.name}`);
        return {
          title,
          headerShown: false,
          tabBarAccessibilityLabel: title,
          tabBarIcon: ({ color, focused }) => (
            <Icon size={24} color={color} strokeWidth={focused ? 2.3 : 1.8} />
          ),
          tabBarActiveTintColor: colors.text,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            fontSize: 11,
            lineHeight: 14,
            fontFamily: fontFamilies.semibold,
            fontWeight: 'normal',
          },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.page },
        };
      }}
    >
      <Tab.Screen
        name="Tutor"
        component={TutorScreen}
        listeners={{ tabPress: openPaywallIfNeeded }}
      />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Progressions" component={ProgressionsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
