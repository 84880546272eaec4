/* eslint-disable @typescript-eslint/no-require-imports -- With static imports, desktop would
download and evaluate the phones' Expo modules before its first screen. */
import { Platform } from 'react-native';

import type * as NativeServices from './native/createNativeServices';
import type { Services } from './services';
import type * as WebServices from './web/createWebServices';

export function createPlatformServices(): Services {
  return Platform.OS === 'web'
    ? (require('./web/createWebServices') as typeof WebServices).createWebServices()
    : (require('./native/createNativeServices') as typeof NativeServices).createNativeServices();
}
