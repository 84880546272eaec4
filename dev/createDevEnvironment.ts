import { Platform } from 'react-native';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import { saveSnapshot } from '@/lib/storage/snapshots';
import { encodeValue, STORAGE_VERSION } from '@/lib/storage/storedValue';
import { createPlatformServices } from '@/services/createPlatformServices';
import type { Services } from '@/services/services';
import { createFakeDisk } from '@/test/fakes/createFakeDisk';
import { createFakeKeyValueStore } from '@/test/fakes/createFakeKeyValueStore';
import { createFakeWriterLock } from '@/test/fakes/createFakeWriterLock';
import { readStoredData } from '@/test/seedStorage';

import { createMemoryFileStore } from './createMemoryFileStore';
import type { DevOptions, DevState } from './devStates';
import {
  injectExportFault,
  injectImageFault,
  injectInputFault,
  injectSessionFileFault,
  injectSessionIndexFault,
  rejectCall,
  stallCall,
  stallMediaWrites,
} from './faultInjectors';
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
  const keyValueStore = createFakeKeyValueStore(disk);
  const writerLock = createFakeWriterLock();
  const platformServices = createPlatformServices();
  const services: Services = {
    ...platformServices,
    ...(Platform.OS === 'web' && createPhoneOverrides(platformServices)),
    fileStore: createMemoryFileStore(disk),
    keyValueStore,
    writerLock,
  };
  const faultInjectorsByState: Partial<Record<DevState, () => unknown>> = {
    deniedPermissions: () => Object.assign(services, createDeniedPermissionOverrides(services)),
    failingReads: () => disk.failReads(),
    failingWrites: () => disk.failWrites(),
    failingSessionIndex: () => injectSessionIndexFault(services, rejectCall),
    failingSessionFiles: () => injectSessionFileFault(services, rejectCall),
    failingExports: () => injectExportFault(services, rejectCall),
    failingInputs: () => injectInputFault(services, rejectCall),
    stalledWrites: () => (keyValueStore.setItem = stallCall),
    stalledMediaWrites: () => stallMediaWrites(services),
    stalledSessionIndex: () => injectSessionIndexFault(services, stallCall),
    stalledSessionFiles: () => injectSessionFileFault(services, stallCall),
    stalledExports: () => injectExportFault(services, stallCall),
    stalledImages: () => injectImageFault(services, stallCall),
    corruptData: () => keyValueStore.values.set('lessons', '{'),
    newerData: () =>
      keyValueStore.values.set('cards', JSON.stringify({ version: STORAGE_VERSION + 1 })),
    openElsewhere: () => (writerLock.isHeldElsewhere = true),
    oversizedImages: () => (services.fileStore.getSizeBytes = async () => 3 * BYTES_PER_MEGABYTE),
    renderError: () => keyValueStore.values.set('lessons', encodeValue([{ id: 'invalid' }])),
    async wipedStore() {
      await saveSnapshot(services, await readStoredData(services));
      keyValueStore.values.clear();
    },
  };
  let isApplied = false;

  async function applyOptions(options: DevOptions): Promise<void> {
    await seedSampleData(services, options);
    for (const state of options.states) await faultInjectorsByState[state]?.();
    isApplied = true;
  }

  return { services, applyOptions, hasAppliedOptions: () => isApplied };
}
