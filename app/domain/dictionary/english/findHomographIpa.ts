import type { Accent } from '../../text/language';
import { isVerb } from '../isVerb';
import { parseWordTable } from '../parseWordTable';
import type { DictionaryEntry } from '../types';

/** Each word's IPA as a verb, then otherwise. A slash separates UK from US where they differ. */
const HOMOGRAPHS = parseWordTable(`
  live lɪv laɪv, lives lɪvz laɪvz, use juːz juːs, uses ˈjuːzɪz ˈjuːsɪz, close kləʊz/kloʊz kləʊs/kloʊs,
  wind waɪnd wɪnd, winds waɪndz wɪndz, wound waʊnd wuːnd, tear teə/ter tɪə/tɪr, tears teəz/terz tɪəz/tɪrz,
  bow baʊ bəʊ/boʊ, bows baʊz bəʊz/boʊz, dove dəʊv/doʊv dʌv, house haʊz haʊs, excuse ɪkˈskjuːz ɪkˈskjuːs, refuse rɪˈfjuːz ˈrefjuːs,
  record rɪˈkɔːd/rɪˈkɔːrd ˈrekɔːd/ˈrekərd, records rɪˈkɔːdz/rɪˈkɔːrdz ˈrekɔːdz/ˈrekərdz,
  present prɪˈzent ˈprezənt, presents prɪˈzents ˈprezənts, produce prəˈdjuːs/prəˈduːs ˈprɒdjuːs/ˈproʊduːs,
  object əbˈdʒekt ˈɒbdʒɪkt/ˈɑːbdʒekt, objects əbˈdʒekts ˈɒbdʒɪkts/ˈɑːbdʒekts,
  project prəˈdʒekt ˈprɒdʒekt/ˈprɑːdʒekt, desert dɪˈzɜːt/dɪˈzɜːrt ˈdezət/ˈdezərt,
  increase ɪnˈkriːs ˈɪnkriːs, decrease dɪˈkriːs ˈdiːkriːs, permit pəˈmɪt/pərˈmɪt ˈpɜːmɪt/ˈpɜːrmɪt,
  suspect səˈspekt ˈsʌspekt, conduct kənˈdʌkt ˈkɒndʌkt/ˈkɑːndʌkt, rebel rɪˈbel ˈrebəl,
  progress prəˈɡres ˈprəʊɡres/ˈprɑːɡres, contract kənˈtrækt ˈkɒntrækt/ˈkɑːntrækt,
  separate ˈsepəreɪt ˈseprət, estimate ˈestɪmeɪt ˈestɪmət`);

/** Returns the IPA that `word` has as `entry`, if it is a homograph. `cueIpa` takes precedence. */
export function findHomographIpa(
  word: string,
  entry: DictionaryEntry,
  accent: Accent,
  cueIpa: string | undefined,
): string | undefined {
  const ipas = cueIpa ?? HOMOGRAPHS.get(word.toLowerCase())?.[isVerb(entry) ? 0 : 1];
  return ipas?.split('/').at(accent === 'uk' ? 0 : -1);
}
