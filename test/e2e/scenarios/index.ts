import { showPasteStates, showScanFailures } from './importStates';
import { showReading, showScanning, showTabs } from './mainScreens';
import { showExtremeText, showLanguages, showPracticeStates } from './practiceStates';
import { showSettingsStates, showStartupFailure } from './settingsStates';

// A scenario walks through the app and calls `capture(name)` in each state.

export const MAIN_SCENARIOS = [showTabs, showReading, showScanning, showExtremeText];

export const ALL_SCENARIOS = [
  ...MAIN_SCENARIOS,
  showPasteStates,
  showScanFailures,
  showPracticeStates,
  showLanguages,
  showSettingsStates,
  showStartupFailure,
];
