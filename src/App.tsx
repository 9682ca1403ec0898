import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary, ToastHost } from './components/common';
import { RenderErrorView } from './components/navigation/RenderErrorView';
import type { Application } from './createApplication';
import { AppNavigation } from './navigation/AppNavigation';
import { ServicesProvider } from './services/ServicesContext';
import { selectHasDiscreetAlert } from './store/alerts/alertSelectors';
import { useStoreSelector } from './store/hooks';
import { selectThemePreference } from './store/preferences/preferencesSlice';
import { AppThemeProvider, DiscreetThemeProvider } from './theme';

interface AppProps {
  application: Application;
  initialMetrics?: Metrics | null;
}

function renderErrorView(retryRender: () => void): ReactElement {
  return <RenderErrorView onRetry={retryRender} />;
}

function ThemedApp(): ReactElement {
  const themePreference = useStoreSelector(selectThemePreference);
  const isDiscreet = useStoreSelector(selectHasDiscreetAlert);

  return (
    <AppThemeProvider preference={themePreference}>
      <ErrorBoundary renderFallback={renderErrorView}>
        <AppNavigation />
      </ErrorBoundary>
      <DiscreetThemeProvider isEnabled={isDiscreet}>
        <ToastHost />
      </DiscreetThemeProvider>
    </AppThemeProvider>
  );
}

export function App({ application, initialMetrics }: AppProps): ReactElement {
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    void application.startup.then(() => setHasStarted(true));
  }, [application]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesProvider services={application.services}>
          <Provider store={application.store}>{hasStarted && <ThemedApp />}</Provider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
