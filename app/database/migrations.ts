const VERSION_1 = `
CREATE TABLE passages (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  language TEXT NOT NULL,
  source TEXT NOT NULL,
  wordCount INTEGER NOT NULL,
  libraryItemId TEXT UNIQUE,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  images TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE sentenceBoxes (
  id TEXT PRIMARY KEY,
  passageId TEXT NOT NULL REFERENCES passages ON DELETE CASCADE,
  imageIndex INTEGER NOT NULL,
  sentenceIndex INTEGER NOT NULL,
  text TEXT NOT NULL,
  x REAL NOT NULL, y REAL NOT NULL, w REAL NOT NULL, h REAL NOT NULL
) STRICT;
CREATE INDEX sentenceBoxesByPassage ON sentenceBoxes (passageId);

CREATE TABLE wordBoxes (
  passageId TEXT NOT NULL REFERENCES passages ON DELETE CASCADE,
  imageIndex INTEGER NOT NULL,
  charStart INTEGER NOT NULL,
  charEnd INTEGER NOT NULL,
  x REAL NOT NULL, y REAL NOT NULL, w REAL NOT NULL, h REAL NOT NULL
) STRICT;
CREATE INDEX wordBoxesByPassage ON wordBoxes (passageId);

CREATE TABLE activeSessions (
  id TEXT PRIMARY KEY,
  passageId TEXT NOT NULL REFERENCES passages ON DELETE CASCADE,
  checkpoint TEXT NOT NULL
) STRICT;

CREATE TABLE sessions (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  passageId TEXT REFERENCES passages ON DELETE SET NULL,
  title TEXT NOT NULL,
  language TEXT NOT NULL,
  accent TEXT,
  sentenceIndex INTEGER,
  tokenStart INTEGER NOT NULL,
  tokenEnd INTEGER NOT NULL,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  allowanceWeek TEXT,
  durationSec INTEGER NOT NULL,
  totalWords INTEGER NOT NULL,
  correctWords INTEGER NOT NULL,
  accuracy REAL NOT NULL,
  wpm REAL NOT NULL,
  missedWords TEXT NOT NULL,
  recordingPaths TEXT NOT NULL
) STRICT;
CREATE INDEX sessionsByPassage ON sessions (passageId, sequence, totalWords, accuracy);
CREATE INDEX sessionsByDate ON sessions (localDate, correctWords, totalWords);
CREATE INDEX sessionsByAllowanceWeek ON sessions (allowanceWeek);

CREATE TABLE wordResults (
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  tokenIndex INTEGER NOT NULL,
  sentenceIndex INTEGER NOT NULL,
  text TEXT NOT NULL,
  charStart INTEGER NOT NULL,
  charEnd INTEGER NOT NULL,
  status TEXT NOT NULL,
  matchedAt INTEGER,
  heardText TEXT,
  PRIMARY KEY (sessionId, tokenIndex)
) STRICT, WITHOUT ROWID;

CREATE TABLE missedWords (
  id INTEGER PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  passageId TEXT NOT NULL REFERENCES passages ON DELETE CASCADE,
  language TEXT NOT NULL,
  wordKey TEXT NOT NULL,
  word TEXT NOT NULL,
  sentence TEXT NOT NULL,
  heardText TEXT,
  isResolved INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX missedWordsBySession ON missedWords (sessionId);
CREATE INDEX missedWordsByPassage ON missedWords (passageId);
CREATE INDEX unresolvedWords ON missedWords (language, wordKey, isResolved) WHERE isResolved = 0;

CREATE TABLE allowanceRecord (
  allowanceWeek TEXT PRIMARY KEY,
  sessionCount INTEGER NOT NULL
) STRICT`;

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [VERSION_1];
