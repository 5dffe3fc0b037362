import { createStore, type StoreApi } from 'zustand';

import { findTextProblem, type TextProblem } from '../../domain/passages/findTextProblem';
import { getDefaultTitle, normalizeTitle } from '../../domain/passages/titles';
import { realignWordBoxes } from '../../domain/scanning/realignWordBoxes';
import { normalizeText } from '../../domain/text/normalizeText';
import type { ImageFile } from '../../services/image-source/ImageSource';
import type { AppContext } from '../AppContext';
import { savePassages } from '../passages/savePassages';
import { createScanActions, type ScanActions } from './createScanActions';
import { toggleBlock } from './draftChanges';
import {
  NOTHING_RECOGNIZED,
  type ImportPhase,
  type ImportSource,
  type ImportState,
} from './importState';

/** One text on its way from a source to My Texts. */
export interface Import extends ScanActions {
  source: ImportSource;
  store: StoreApi<ImportState>;
  updateDraft: (changes: Partial<Pick<ImportState, 'title' | 'language' | 'text'>>) => void;
  toggleBlock: (blockId: string) => void;
  /** Resolves to the reason why the text cannot be saved, or to null. Rejects if storage fails. */
  saveDraft: () => Promise<TextProblem | null>;
}

function getInitialPhase(source: ImportSource, image: ImageFile | undefined): ImportPhase {
  if (image) return { kind: 'cropping', image };
  return { kind: source === 'paste' ? 'reviewing' : 'picking' };
}

export function createImport(context: AppContext, source: ImportSource, image?: ImageFile): Import {
  const defaultTitle = getDefaultTitle(context.services.clock.getNow());
  const store = createStore<ImportState>(() => ({
    phase: getInitialPhase(source, image),
    title: defaultTitle,
    language: context.settingsStore.getState().settings.practiceLanguage,
    text: '',
    pages: [],
    unreadablePageNumbers: [],
    blocks: [],
    excludedBlocks: [],
    recognized: NOTHING_RECOGNIZED,
  }));

  async function saveDraft(): Promise<TextProblem | null> {
    const { phase, title, language, text, pages, recognized } = store.getState();
    if (phase.kind !== 'reviewing') return null;
    const normalizedText = normalizeText(text, language);
    const problem = findTextProblem(normalizedText, language);
    if (problem) return problem;

    const releaseFiles = context.temporaryFiles.retainFiles();
    store.setState({ phase: { kind: 'saving' } });
    try {
      await savePassages(context, {
        title: normalizeTitle(title) || defaultTitle,
        language,
        source,
        content: realignWordBoxes(recognized, normalizedText, language),
        images: pages,
      });
      store.setState({ phase: { kind: 'saved' } });
      return null;
    } catch (error) {
      store.setState({ phase: { kind: 'reviewing' } });
      throw error;
    } finally {
      releaseFiles();
    }
  }

  return {
    ...createScanActions(context, source, store),
    source,
    store,
    updateDraft: (changes) => store.setState(changes),
    toggleBlock: (blockId) => store.setState((state) => toggleBlock(state, blockId)),
    saveDraft,
  };
}
