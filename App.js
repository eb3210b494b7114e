import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { KeyboardProvider } from './src/components/keyboard';
import { useSystemBack } from './src/components/systemBack';
import { TabBar } from './src/components/TabBar.js';
import { ThemeProvider } from './src/components/theme.js';
import { AccountScreen } from './src/screens/AccountScreen.js';
import { CameraScreen } from './src/screens/CameraScreen.js';
import { ChangePasswordScreen } from './src/screens/ChangePasswordScreen.js';
import { CrashScreen } from './src/screens/CrashScreen.js';
import { DayScreen } from './src/screens/DayScreen.js';
import { ExtraWorkScreen } from './src/screens/ExtraWorkScreen.js';
import { HoursScreen } from './src/screens/HoursScreen.js';
import { InstallScreen } from './src/screens/InstallScreen.js';
import { InvitationScreen } from './src/screens/InvitationScreen.js';
import { NoteScreen } from './src/screens/NoteScreen.js';
import { OpeningScreen } from './src/screens/OpeningScreen.js';
import { PhotoScreen } from './src/screens/PhotoScreen.js';
import { SignInScreen } from './src/screens/SignInScreen.js';
import { SkipScreen } from './src/screens/SkipScreen.js';
import { StopDetailScreen } from './src/screens/StopDetailScreen.js';
import { SyncQueueScreen } from './src/screens/SyncQueueScreen.js';
import { TodayScreen } from './src/screens/TodayScreen.js';
import { WeekScreen } from './src/screens/WeekScreen.js';
import { problemOf } from './src/utils/rules/failure.js';
import { CrewContext, ServicesContext, useServices } from './src/utils/state/hooks.js';
import { useInvitationToken } from './src/utils/state/invitation.js';
import { useInstallGuide } from './src/utils/state/useInstallGuide.js';

/** @import { Routes } from './src/utils/state/routes.js' */

const Tab = /** @type {typeof createBottomTabNavigator<Routes>} */ (createBottomTabNavigator)();
const Stack = /** @type {typeof createNativeStackNavigator<Routes>} */ (
  createNativeStackNavigator
)();

// Screens draw their own titles, which wrap and scroll when text is large.
const SCREEN_OPTIONS = { headerShown: false };
// These can refuse to be left, and iOS is reported to freeze on a sheet that a swipe back raises.
const NO_SWIPE_BACK = { gestureEnabled: false };

function Tabs() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Week" component={WeekScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

/** @param {{ crew: import('./src/utils/sync/crewSync.js').CrewSync }} props */
function CrewScreens({ crew }) {
  const navigation = useNavigationContainerRef();
  const [canGoBack, setCanGoBack] = useState(false);
  useSystemBack(canGoBack ? navigation.goBack : null);
  return (
    <CrewContext value={crew}>
      <NavigationContainer
        documentTitle={{ enabled: false }}
        ref={navigation}
        onStateChange={() => setCanGoBack(navigation.canGoBack())}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Day" component={DayScreen} />
          <Stack.Screen name="StopDetail" component={StopDetailScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
          <Stack.Screen name="Hours" component={HoursScreen} />
          <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
          <Stack.Group screenOptions={NO_SWIPE_BACK}>
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="Note" component={NoteScreen} />
            <Stack.Screen name="ExtraWork" component={ExtraWorkScreen} />
            <Stack.Screen name="Skip" component={SkipScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </CrewContext>
  );
}

function CurrentScreen() {
  const { session } = useServices();
  const state = useStore(session.store);
  const invitation = useInvitationToken();
  const guide = useInstallGuide();

  if (state.phase === 'opening') return <OpeningScreen onRetry={session.open} />;
  if (state.phase === 'unopenable') return <OpeningScreen failed onRetry={session.open} />;
  if (invitation) return <InvitationScreen key={invitation} token={invitation} />;
  if (guide.shown) return <InstallScreen onContinue={guide.dismiss} />;
  if (state.phase === 'signedOut')
    return <SignInScreen ending={state.problem} waiting={state.waiting} />;
  return <CrewScreens crew={state.crew} />;
}

/** @param {{ services: import('./src/utils/state/services.js').Services }} props */
export default function App({ services }) {
  /** @param {unknown} error */
  const noteCrash = (error) => services.session.log.note('crash', problemOf(error));
  return (
    <ServicesContext value={services}>
      <ThemeProvider textScale={services.device.textScale}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={CrashScreen} onError={noteCrash}>
              <CurrentScreen />
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
