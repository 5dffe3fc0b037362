import { composeText } from '../../domain/scanning/composeText';
import { layOutPages } from '../../domain/scanning/layOutPages';
import type { Language } from '../../domain/text/language';
import { mergeTextChange } from '../../domain/text/mergeTextChange';
import {
  NOTHING_RECOGNIZED,
  type ExcludedBlock,
  type ImportState,
  type ScannedPage,
} from './importState';

/** Returns `state` with the blocks outside `excludedIds` as its text, and the learner's edits kept. */
function recomposeText(
  state: ImportState,
  excludedIds: readonly string[],
  addedText = '',
): ImportState {
  const includedBlocks = state.blocks.filter((block) => !excludedIds.includes(block.id));
  const recognized = composeText(includedBlocks, state.language);
  const mergedText = mergeTextChange(state.recognized.text, recognized.text, state.text);
  return { ...state, recognized, text: mergedText ?? state.text + addedText };
}

function getIds(blocks: readonly ExcludedBlock[]): string[] {
  return blocks.map((block) => block.id);
}

function excludeBlock(state: ImportState, id: string): ImportState {
  const newState = recomposeText(state, [...getIds(state.excludedBlocks), id]);
  const block = { id, textWithBlock: state.text, textWithoutBlock: newState.text };
  return { ...newState, excludedBlocks: [...state.excludedBlocks, block] };
}

/** Undoes every exclusion, the latest first, so that each block returns to its position with its edits. */
function includeAllBlocks(state: ImportState): ImportState {
  const text = state.excludedBlocks.reduceRight(
    (currentText, { textWithBlock, textWithoutBlock }) =>
      mergeTextChange(textWithoutBlock, textWithBlock, currentText) ?? currentText,
    state.text,
  );
  return {
    ...state,
    text,
    excludedBlocks: [],
    recognized: composeText(state.blocks, state.language),
  };
}

export function toggleBlock(state: ImportState, blockId: string): ImportState {
  const excludedIds = getIds(state.excludedBlocks);
  if (!excludedIds.includes(blockId)) return excludeBlock(state, blockId);
  return excludedIds.filter((id) => id !== blockId).reduce(excludeBlock, includeAllBlocks(state));
}

export function appendPages(state: ImportState, addedPages: readonly ScannedPage[]): ImportState {
  const pages = [...state.pages, ...addedPages];
  const blocks = layOutPages(pages, state.language);
  const addedBlocks = blocks.filter((block) => block.imageIndex >= state.pages.length);
  const addedText = addedBlocks.map((block) => `\n\n${block.text}`).join('');
  const extendedState = recomposeText(
    { ...includeAllBlocks(state), pages, blocks, phase: { kind: 'reviewing' } },
    [],
    addedText,
  );
  return getIds(state.excludedBlocks).reduce(excludeBlock, extendedState);
}

/** Returns `state` as it was before any page was read, in `language`. */
export function clearPages(state: ImportState, language: Language): ImportState {
  return {
    ...state,
    language,
    text: '',
    pages: [],
    blocks: [],
    excludedBlocks: [],
    recognized: NOTHING_RECOGNIZED,
  };
}
