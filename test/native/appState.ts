import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from './createEmitter';

const emitter = createEmitter();

/** Replaces the Jest preset's inert `AppState` with an active one that `setAppState` drives. */
export function resetAppState() {
  emitter.removeAllListeners();
  Object.assign(AppState, { currentState: 'active', addEventListener: emitter.addListener });
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  emitter.emit('change', state);
}
