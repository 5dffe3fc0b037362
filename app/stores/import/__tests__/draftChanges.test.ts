import fc from 'fast-check';

import samplePage from '../../../../dev/assets/sample-page.json';
import { appendPages, clearPages, toggleBlock } from '../draftChanges';

const SCANNED_STATE = appendPages(clearPages({}, 'en'), [samplePage]);
const BLOCK_IDS = SCANNED_STATE.blocks.map((block) => block.id);

function replaceWord(state, word, replacement) {
  return { ...state, text: state.text.replace(word, replacement) };
}

test('restores the edited text after any blocks are left out and put back, in any order', () => {
  const editedState = replaceWord(
    replaceWord(SCANNED_STATE, 'farmer', 'postman'),
    'Saturday',
    'Monday',
  );

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...BLOCK_IDS), { maxLength: 10 }), (blockIds) => {
      const state = blockIds.reduce(toggleBlock, editedState);
      const restoredState = state.excludedBlocks.map(({ id }) => id).reduce(toggleBlock, state);

      expect(restoredState.text).toBe(editedState.text);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('keeps an edit that was made while a block was left out', () => {
  const state = replaceWord(toggleBlock(SCANNED_STATE, BLOCK_IDS[1]), 'farmer', 'postman');

  expect(toggleBlock(state, BLOCK_IDS[1]).text).toBe(
    SCANNED_STATE.text.replace('farmer', 'postman'),
  );
});

test('puts a block back before a page that was added meanwhile', () => {
  const state = appendPages(toggleBlock(SCANNED_STATE, BLOCK_IDS[3]), [samplePage]);

  expect(toggleBlock(state, BLOCK_IDS[3]).text).toBe(appendPages(SCANNED_STATE, [samplePage]).text);
});
