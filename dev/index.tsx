import type { PropsWithChildren, ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { registerApp } from '@/components/app/registerApp';

import { createDevEnvironment } from './createDevEnvironment';
import { DevLauncher } from './DevLauncher';

const environment = createDevEnvironment();

function RootWrapper({ children }: PropsWithChildren): ReactElement {
  return <DevLauncher environment={environment}>{children}</DevLauncher>;
}

AppRegistry.setWrapperComponentProvider(() => RootWrapper);
registerApp(environment.services);
