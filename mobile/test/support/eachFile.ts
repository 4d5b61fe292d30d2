import { connectToServer } from './network';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
connectToServer();
