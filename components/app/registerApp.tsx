// Must be the first import: it sets up Fast Refresh on web.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

// Babel inlines the import mode: lazy where routes are split into bundles, otherwise sync.
const routes = require.context(
  '../../app',
  true,
  /\.tsx?$/,
  process.env.EXPO_ROUTER_IMPORT_MODE as 'lazy' | 'sync',
);

export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
