import { openBrowserAsync } from 'expo-web-browser';
import { serverAddress } from './serverAddress';

export const openServerPage = (path: string) => openBrowserAsync(`${serverAddress()}${path}`);
