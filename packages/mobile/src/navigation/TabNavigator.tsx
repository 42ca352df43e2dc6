import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PipelineScreen } from '../screens/pipeline/PipelineScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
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
        name="Inbox"
        component={InboxScreen}
        options={buildTabOptions(t('tabs.inbox'), Inbox)}
      />
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={buildTabOptions(t('tabs.today'), Sunrise)}
      />
      <Tabs.Screen
        name="Pipeline"
        component={PipelineScreen}
        options={buildTabOptions(t('tabs.pipeline'), SquareKanban)}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={buildTabOptions(t('tabs.calendar'), Calendar)}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={buildTabOptions(t('tabs.more'), LayoutGrid)}
      />
    </Tabs.Navigator>
  );
}
