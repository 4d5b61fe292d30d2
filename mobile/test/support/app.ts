import { getMockContext } from 'expo-router/testing-library';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { createElement } from 'react';
import { AppState } from 'react-native';
import { localDay } from '@miplan/domain/days';
import { setDocumentOwner } from '@/stores/documents';
import { startSession } from '@/services/phoneData';
import { connectionStore } from '@/stores/connection';
import { forgetLocalValues } from '@/stores/localValues';
import { forgetOutbox } from '@/stores/outbox';
import { forgetRecords } from '@/stores/records';
import { beginEra, sessionStore } from '@/stores/session';
import { hideToast } from '@/stores/toast';
import { openClinic } from '../../../testing/clinic';
import { hardware, newHardware } from './hardware';
import { server, setOnline } from './network';
import { resetPhoneClock, setPhoneClock } from './phoneClock';

export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export { samplePlan } from '../../../testing/plans';
export { hardware, server, setPhoneClock };

configure({ asyncUtilTimeout: 30_000 });

export const today = () => localDay(new Date());

export const newClinic = () => openClinic(server);

const appStateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

let running;

/** Ends the app as the system would: only what is in `hardware` remains. */
export function killApp() {
  // The library's own cleanup unmounts later, in the middle of the next launch.
  running?.unmount();
  running = undefined;
  hideToast();
  beginEra();
  setDocumentOwner(null);
  sessionStore.setState({ launched: false, session: null, endedBy: null });
  connectionStore.setState({ online: true, reachable: true });
  forgetOutbox();
  forgetRecords();
  forgetLocalValues();
}

/** Starts the whole app at `url`, with whatever the phone has stored. */
export async function openApp(url = '/') {
  killApp();
  // Not renderRouter: it turns on fake timers, which the modules loaded by that first render would keep.
  running = render(createElement(ExpoRoot, { context: getMockContext('./src/app'), location: url }));
  await screen.findAllByRole('heading');
}

/** Starts the app on a phone where `patient`, from `clinic.enrol()`, has signed in. */
export async function openAppAs(patient, url = '/') {
  killApp();
  await startSession({ token: patient.token, ...(await patient.call('GET', '/me')) });
  await openApp(url);
}

export const airplaneMode = (on) => act(() => setOnline(!on));

export async function resumeApp() {
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }
}

/** Presses the control with this accessible name, once it is there. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

// The app's stores change when the server answers, outside any act().
const logError = console.error;
console.error = (message, ...rest) => void (/not wrapped in act/.test(message) || logError(message, ...rest));

afterEach(() => {
  killApp();
  setOnline(false);
  resetPhoneClock();
  Object.assign(hardware, newHardware());
});
