import { afterPaint } from '@/device/afterPaint';
import { connectToServer } from './network';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
connectToServer();

// The preset's animation frame throws once the file's environment is gone.
afterAll(() => new Promise(afterPaint));
