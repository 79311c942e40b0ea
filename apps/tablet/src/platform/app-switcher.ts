import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

const FULL_BLUR = 1;

/** Keeps patient data out of the picture that the system takes for its app switcher. */
export function hideAppSwitcherPreview(): void {
  if (Platform.OS === 'ios') {
    enableAppSwitcherProtectionAsync(FULL_BLUR).catch(warn);
    return;
  }
  // Android's flag belongs to a window, which a background start lacks and which can be rebuilt.
  // The library ignores a tag that it has seen, so each request has its own.
  let requests = 0;
  const secureWindow = (state: string): void => {
    if (state === 'active') preventScreenCaptureAsync(`window-${++requests}`).catch(warn);
  };
  secureWindow(AppState.currentState);
  AppState.addEventListener('change', secureWindow);
}

function warn(error: unknown): void {
  console.warn('The app-switcher preview could not be hidden', error);
}
