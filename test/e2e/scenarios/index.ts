import { showPasteStates, showScanFailures } from './importStates';
import { showMissingFiles, showWeeklyLimit } from './limitStates';
import { showReading, showScanning, showTabs } from './mainScreens';
import { showExtremeText, showLanguages, showPracticeStates } from './practiceStates';
import { showSettingsStates, showStartupFailure } from './settingsStates';

// A scenario walks through the app and calls `captureState(name)` in each state.

export const MAIN_SCENARIOS = [showTabs, showReading, showScanning, showExtremeText];

export const ALL_SCENARIOS = [
  ...MAIN_SCENARIOS,
  showPasteStates,
  showScanFailures,
  showPracticeStates,
  showLanguages,
  showSettingsStates,
  showWeeklyLimit,
  showMissingFiles,
  showStartupFailure,
];
