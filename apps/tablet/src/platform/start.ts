import { hideAppSwitcherPreview } from './app-switcher';
import { scheduleBackgroundSync } from './background-sync';

hideAppSwitcherPreview();
scheduleBackgroundSync();
