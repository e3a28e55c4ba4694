import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useNeedsEmailConfirmation } from '../hooks/useAccount';
import AlbumsScreen from '../screens/albums/AlbumsScreen';
import FamilyScreen from '../screens/family/FamilyScreen';
import FollowingScreen from '../screens/family/FollowingScreen';
import HomeScreen from '../screens/memories/HomeScreen';
import BabyBookScreen from '../screens/recordBook/BabyBookScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_SCREENS = {
  Home: HomeScreen,
  Albums: AlbumsScreen,
  BabyBook: BabyBookScreen,
  Family: FamilyScreen,
  FollowingTab: FollowingScreen,
  Settings: SettingsScreen,
};

const TAB_OPTIONS = {
  Home: { title: 'Home', iconName: 'home-heart' },
  Albums: { title: 'Albums', iconName: 'image-multiple' },
  BabyBook: { title: 'Baby book', iconName: 'book-open-page-variant' },
  Family: { title: 'Family', iconName: 'account-group' },
  FollowingTab: { title: 'Following', iconName: 'account-heart' },
  Settings: { title: 'Settings', iconName: 'cog' },
};

const PARENT_TABS = ['Home', 'Albums', 'BabyBook', 'Family', 'Settings'];
const FOLLOWER_TABS = ['Home', 'Albums', 'FollowingTab', 'Settings'];

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabNavigator = ({ isParent }) => {
  const needsEmailConfirmation = useNeedsEmailConfirmation();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    attentionHint:
      route.name === 'Settings' && needsEmailConfirmation ? 'Confirm your email' : undefined,
    ...TAB_OPTIONS[route.name],
  });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={getScreenOptions}>
      {(isParent ? PARENT_TABS : FOLLOWER_TABS).map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
