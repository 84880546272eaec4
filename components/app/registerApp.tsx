// Must be the first import: it sets up Fast Refresh on web.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { ActivityRecreationGate } from './ActivityRecreationGate';
import { AppProviders } from './AppProviders';

const routes = require.context('../../app', true, /\.tsx?$/);

export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ActivityRecreationGate device={services.device}>
        <AppProviders services={services}>
          <ExpoRoot context={routes} />
        </AppProviders>
      </ActivityRecreationGate>
    );
  }
  registerRootComponent(App);
}
