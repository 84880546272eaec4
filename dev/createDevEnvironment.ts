import { Platform } from 'react-native';

import { createPlatformServices } from '@/services/createPlatformServices';
import type { Services } from '@/services/services';
import { createFakeDisk } from '@/test/fakes/createFakeDisk';
import { createFakeKeyValueStore } from '@/test/fakes/createFakeKeyValueStore';
import { createFakeWriterLock } from '@/test/fakes/createFakeWriterLock';

import { createMemoryFileStore } from './createMemoryFileStore';
import type { DevOptions } from './devStates';
import { seedSampleData } from './seedSampleData';
import { createDeniedPermissionOverrides, createPhoneOverrides } from './serviceOverrides';

export interface DevEnvironment {
  services: Services;
  /** Seeds the storage and injects the faults. Must resolve before the app mounts. */
  applyOptions(options: DevOptions): Promise<void>;
  hasAppliedOptions: () => boolean;
}

/** Returns the platform's real services with in-memory storage in place of the device's. */
export function createDevEnvironment(): DevEnvironment {
  const disk = createFakeDisk();
  const platformServices = createPlatformServices();
  const services: Services = {
    ...platformServices,
    ...(Platform.OS === 'web' && createPhoneOverrides(platformServices)),
    fileStore: createMemoryFileStore(disk),
    keyValueStore: createFakeKeyValueStore(disk),
    writerLock: createFakeWriterLock(),
  };
  let isApplied = false;

  async function applyOptions(options: DevOptions): Promise<void> {
    const { states } = options;
    await seedSampleData(services, options);
    if (states.includes('failingReads')) disk.failReads();
    if (states.includes('failingWrites')) disk.failWrites();
    if (states.includes('deniedPermissions')) {
      Object.assign(services, createDeniedPermissionOverrides(services));
    }
    isApplied = true;
  }

  return { services, applyOptions, hasAppliedOptions: () => isApplied };
}
