import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { convertToHiragana } from '../../../app/domain/dictionary/japanese/kana';
import { getCommonPrefixLength } from '../../../app/domain/text/getCommonPrefixLength';

export interface IpadicEntry {
  spelling: string;
  /** In hiragana. */
  reading: string;
  baseForm: string;
  /** The part of speech and its three subdivisions, joined by commas: 名詞,固有名詞,人名,姓. */
  tag: string;
  conjugationType: string;
  conjugatedForm: string;
  contextId: number;
  cost: number;
}

/** A record is two equal context IDs and a cost (int16), then the offset of its features (int32). */
const RECORD_SIZE = 10;
/** Costs are kept in hundreds, which is precise enough and packs into one or two bytes. */
const COST_UNIT = 100;
const DATA_DIRECTORY = path.join(path.dirname(require.resolve('kuromoji/package.json')), 'dict');

/** kuromoji can tokenise but not list its dictionary, so the build reads the data files. */
function readDataFile(name: string): Buffer {
  return gunzipSync(readFileSync(path.join(DATA_DIRECTORY, `${name}.dat.gz`)));
}

export function readIpadic(): IpadicEntry[] {
  const records = readDataFile('tid');
  const features = readDataFile('tid_pos');
  const entries: IpadicEntry[] = [];
  // The file is padded with zeros, and no entry has the context ID 0.
  for (let offset = 0; records.readInt16LE(offset) !== 0; offset += RECORD_SIZE) {
    const start = records.readInt32LE(offset + 6);
    const fields = features.toString('utf8', start, features.indexOf(0, start)).split(',');
    const [conjugationType = '', conjugatedForm = '', baseForm = '', reading = ''] =
      fields.slice(5);
    entries.push({
      spelling: fields[0] ?? '',
      reading: convertToHiragana(reading),
      baseForm,
      tag: fields.slice(1, 5).join(),
      conjugationType,
      conjugatedForm,
      contextId: records.readInt16LE(offset),
      cost: Math.round(records.readInt16LE(offset + 4) / COST_UNIT),
    });
  }
  return entries;
}

/** Returns a function that gives the cost of one IPADIC context after another. */
export function readConnectionCosts(): (precedingId: number, followingId: number) => number {
  const matrix = readDataFile('cc');
  const contextCount = matrix.readInt16LE(0);
  return (precedingId, followingId) =>
    Math.round(matrix.readInt16LE(2 * (2 + precedingId * contextCount + followingId)) / COST_UNIT);
}

export function isProperName(entry: IpadicEntry): boolean {
  return entry.tag.startsWith('名詞,固有名詞');
}

/** Returns the reading of the entry's dictionary form: のむ for 飲み. */
export function getBaseReading({ spelling, baseForm, reading }: IpadicEntry): string {
  const stemLength = getCommonPrefixLength(spelling, baseForm);
  return (
    reading.slice(0, reading.length - (spelling.length - stemLength)) + baseForm.slice(stemLength)
  );
}
