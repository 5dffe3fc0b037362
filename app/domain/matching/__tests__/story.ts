/** Four sentences, of 7, 7, 6 and 5 tokens. */
export const STORY =
  'Mia found a shell on the beach. She washed it in a rock pool. ' +
  'Her brother wanted to keep it. They carried it home together.';
