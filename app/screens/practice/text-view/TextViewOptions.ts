import type { View } from 'react-native';

import type { RubyAnnotation } from '../../../domain/dictionary/types';
import type { ReadingTarget } from '../../../domain/sessions/session';
import type { Practice } from '../../../stores/practice/createPractice';
import type { WordActions } from '../usePassageWords';
import type { PassageStyles } from './getPassageStyles';

/** What every sentence and word of the text view needs. It does not change during a reading. */
export interface TextViewOptions {
  practice: Practice;
  target: ReadingTarget;
  annotations: readonly RubyAnnotation[];
  wordActions: WordActions;
  styles: PassageStyles;
  hasSentenceFocus: boolean;
  /** Scrolls until `view` is visible. */
  scrollToView: (view: View) => void;
}
