import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCurrentUser } from '../auth/AuthContext';
import { TabBarContext } from '../components/screen/TabBarContext';
import { HomeTilesContext } from '../screens/home/HomeTiles';
import { listHomeTiles, listPermittedScreens, listTabs } from './screenAccess';
import { getScreenComponent, SCREENS } from './screenTable';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<ParamListBase>();
const Tabs = createBottomTabNavigator<ParamListBase>();

function TabNavigator() {
  const currentUser = useCurrentUser();
  return (
    <TabBarContext value>
      <HomeTilesContext value={listHomeTiles(currentUser)}>
        <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
          {listTabs(currentUser).map((name) => (
            <Tabs.Screen key={name} name={name} component={getScreenComponent(name)} />
          ))}
        </Tabs.Navigator>
      </HomeTilesContext>
    </TabBarContext>
  );
}

/**
 * Registers only the permitted screens, so no link reaches the others. A tab's screen is in the stack too:
 * `navigate(name)` switches tabs from a tab, and pushes from anywhere else.
 */
export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {listPermittedScreens(useCurrentUser()).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={getScreenComponent(name)}
          options={SCREENS[name].options}
        />
      ))}
    </Stack.Navigator>
  );
}
