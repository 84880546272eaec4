import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { RenderErrorBoundary } from '@/components/recovery/RenderErrorBoundary';
import { StorageGate } from '@/components/recovery/StorageGate';
import { FONTS } from '@/constants/theme';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/createAppStore';
import { openStorage } from '@/store/startupThunks';

import { LanguageProvider } from './LanguageProvider';
import { PreferencesProvider } from './PreferencesProvider';

const FONT_ASSETS = {
  [FONTS.medium]: Montserrat_500Medium,
  [FONTS.semibold]: Montserrat_600SemiBold,
  [FONTS.bold]: Montserrat_700Bold,
};

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void store.dispatch(openStorage());
  }, [store]);

  // After a font error the app runs in the system font.
  if (!hasLoadedFonts && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <LanguageProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PreferencesProvider>
              <RenderErrorBoundary>
                <StorageGate>{children}</StorageGate>
              </RenderErrorBoundary>
            </PreferencesProvider>
          </SafeAreaProvider>
        </LanguageProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
