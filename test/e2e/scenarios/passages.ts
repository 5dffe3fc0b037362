export const BRIDGE_PASSAGE = {
  title: 'The bridge',
  text: 'Every Saturday, Noor walks through the old town with her grandfather. He waves to the baker, and they stop on the bridge to feed the ducks. Today something is different. A tall grey heron is standing by the fountain, and it seems to be waiting for them.',
};

export const FIRST_WORDS =
  'every saturday noor walks true the old town with her grandfather he waves to the';

export const LATER_WORDS =
  'and they stop on the bridge to feed the duck today something is different a tall grey is standing by the and it seems to be waiting for them';

export const EXTREME_PASSAGE = {
  title: 'Unit 14: Why the longest word in the dictionary is so very difficult to read out',
  text: 'Nobody says pneumonoultramicroscopicsilicovolcanoconiosis quickly.\n\n“Really?” asked Mrs. Oak 😀 (twenty-six times).\nFill the gap: ________________________________ and go on.',
};
