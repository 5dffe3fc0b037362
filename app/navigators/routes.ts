import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { MissedWord } from '../domain/sessions/session';
import type { ImageFile } from '../services/image-source/ImageSource';
import type { ImportSource } from '../stores/import/importState';

export type TabParams = {
  MyTexts: undefined;
  Library: undefined;
  Progress: undefined;
  Settings: undefined;
};

export interface PracticeParams {
  passageId: string;
  /** Opens the Photo Overlay on this sentence. */
  sentenceIndex?: number;
  /** Opens the text view, to read from this token to the end. */
  tokenStart?: number;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddText: undefined;
  Import: { source: ImportSource; image?: ImageFile };
  Practice: PracticeParams;
  Result: { sessionId: string; origin: 'reading' | 'interruptedReading' | 'history' };
  Drill: { words: readonly MissedWord[] };
  Paywall: { reason: 'weeklyLimit' } | undefined;
  About: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
