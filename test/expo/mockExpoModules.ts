// Import this file before the code under test. Each fake reproduces the behavior of the module's
// Swift and Kotlin source that the services depend on, and its state is reset before each test.
import { asyncStorageModule } from './asyncStorage';
import { audioModule } from './audio';
import { cryptoModule } from './crypto';
import { fileSystemModule, legacyFileSystemModule } from './fileSystem';
import { imageManipulatorModule, imageModule } from './images';
import { expoModule } from './keyEvent';
import { documentPickerModule, imagePickerModule } from './pickers';
import { printModule } from './print';
import { sharingModule } from './sharing';
import { speechModule } from './speech';
import {
  hapticsModule,
  keepAwakeModule,
  linkingModule,
  localizationModule,
  reloadAppAsync,
  splashScreenModule,
} from './system';

jest.doMock('@react-native-async-storage/async-storage', () => asyncStorageModule);
jest.doMock('expo', () => ({ ...expoModule, reloadAppAsync }));
jest.doMock('expo-audio', () => audioModule);
jest.doMock('expo-crypto', () => cryptoModule);
jest.doMock('expo-document-picker', () => documentPickerModule);
jest.doMock('expo-file-system', () => fileSystemModule);
jest.doMock('expo-file-system/legacy', () => legacyFileSystemModule);
jest.doMock('expo-haptics', () => hapticsModule);
jest.doMock('expo-image', () => imageModule);
jest.doMock('expo-image-manipulator', () => imageManipulatorModule);
jest.doMock('expo-image-picker', () => imagePickerModule);
jest.doMock('expo-keep-awake', () => keepAwakeModule);
jest.doMock('expo-linking', () => linkingModule);
jest.doMock('expo-localization', () => localizationModule);
jest.doMock('expo-print', () => printModule);
jest.doMock('expo-sharing', () => sharingModule);
jest.doMock('expo-speech', () => speechModule);
jest.doMock('expo-splash-screen', () => splashScreenModule);
