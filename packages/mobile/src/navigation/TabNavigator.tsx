import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreScreen } from '../screens/more/MoreScreen';
import type { TabParamList } from './routes';
import { buildTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={buildTabOptions(t('tabs.more'), LayoutGrid)}
      />
    </Tabs.Navigator>
  );
}
