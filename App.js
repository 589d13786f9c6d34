// The providers and the navigation stack. An entry point passes in the device `services`.

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/common/ErrorBoundary.js';
import TaskOverlay from './src/components/common/TaskOverlay.js';
import Toast from './src/components/common/Toast.js';
import { FeedbackProvider, useFeedback } from './src/context/FeedbackContext.js';
import { ProjectsProvider } from './src/context/ProjectsContext.js';
import { ServicesProvider } from './src/context/ServicesContext.js';
import { SettingsProvider } from './src/context/SettingsContext.js';
import { useLibraryThemes } from './src/hooks/useLibraryThemes.js';
import { useObservable } from './src/hooks/useObservable.js';
import { useStartup } from './src/hooks/useStartup.js';
import { i18n } from './src/i18n/index.js';
import BackgroundScreen from './src/screens/BackgroundScreen.js';
import CropScreen from './src/screens/CropScreen.js';
import EditorScreen from './src/screens/EditorScreen.js';
import ExportScreen from './src/screens/ExportScreen.js';
import HomeScreen from './src/screens/HomeScreen.js';
import RecoveryScreen from './src/screens/RecoveryScreen.js';

const Stack = createNativeStackNavigator();

// iOS can swipe back from anywhere on the screen, which would interrupt drawing and dragging.
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false };

function AppNavigator({ theme }) {
  const isReady = useStartup();
  if (!isReady) return null;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Crop" component={CropScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Background" component={BackgroundScreen} />
        <Stack.Screen name="Export" component={ExportScreen} options={{ gestureEnabled: true }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function AppContent() {
  const feedback = useFeedback();
  const hasCrashed = useObservable(feedback.state, 'hasCrashed');
  const { paperTheme, navigationTheme } = useLibraryThemes();
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="auto" />
      {hasCrashed ? (
        <RecoveryScreen />
      ) : (
        <ErrorBoundary onError={feedback.reportCrash}>
          {/* This host keeps sheets and dialogs inside the boundary and under the toast. */}
          <Portal.Host>
            <AppNavigator theme={navigationTheme} />
          </Portal.Host>
        </ErrorBoundary>
      )}
      <TaskOverlay />
      <Toast />
    </PaperProvider>
  );
}

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesProvider services={services}>
            <FeedbackProvider>
              <SettingsProvider>
                <ProjectsProvider>
                  <AppContent />
                </ProjectsProvider>
              </SettingsProvider>
            </FeedbackProvider>
          </ServicesProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
