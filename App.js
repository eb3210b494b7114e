import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TabBar } from './src/components/TabBar.js';
import { ThemeProvider } from './src/components/theme.js';
import { AccountScreen } from './src/screens/AccountScreen.js';
import { CameraScreen } from './src/screens/CameraScreen.js';
import { DayScreen } from './src/screens/DayScreen.js';
import { NoteScreen } from './src/screens/NoteScreen.js';
import { OpeningScreen } from './src/screens/OpeningScreen.js';
import { SignInScreen } from './src/screens/SignInScreen.js';
import { SkipScreen } from './src/screens/SkipScreen.js';
import { StopDetailScreen } from './src/screens/StopDetailScreen.js';
import { SyncQueueScreen } from './src/screens/SyncQueueScreen.js';
import { TodayScreen } from './src/screens/TodayScreen.js';
import { WeekScreen } from './src/screens/WeekScreen.js';
import { CrewContext, ServicesContext, useServices } from './src/utils/state/hooks.js';

/** @import { Routes } from './src/utils/state/routes.js' */

const Tab = /** @type {typeof createBottomTabNavigator<Routes>} */ (createBottomTabNavigator)();
const Stack = /** @type {typeof createNativeStackNavigator<Routes>} */ (
  createNativeStackNavigator
)();

// Screens draw their own titles, which wrap and scroll when text is large.
const SCREEN_OPTIONS = { headerShown: false };

function Tabs() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Week" component={WeekScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

function CurrentScreen() {
  const { session } = useServices();
  const state = useStore(session.store);

  if (state.phase === 'signedOut') return <SignInScreen expired={state.expired} />;
  if (state.phase !== 'signedIn') {
    const problem = state.phase === 'unopenable' ? state.reason : undefined;
    return <OpeningScreen problem={problem} onRetry={session.open} />;
  }
  return (
    <CrewContext value={state.crew}>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Day" component={DayScreen} />
          <Stack.Screen name="StopDetail" component={StopDetailScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Note" component={NoteScreen} />
          <Stack.Screen name="Skip" component={SkipScreen} />
          <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </CrewContext>
  );
}

/** @param {{ services: import('./src/utils/state/services.js').Services }} props */
export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider textScale={services.device.textScale}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <CurrentScreen />
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
