import { cleanCedictSenses } from '../cleanCedictSenses';

test.each([
  ['a classifier note', ['kite', 'CL:隻|只[zhi1]'], ['kite']],
  ['an inline classifier', ['kite (CL:隻|只[zhi1])'], ['kite']],
  ['a variant note', ['kite', 'old variant of 箏|筝[zheng1]'], ['kite']],
  ['a cited word', ['the kite festival 風箏節|风筝节[feng1 zheng5 jie2]'], ['the kite festival']],
  ['a label', ['(bound form) kite; glider'], ['kite, glider']],
  ['an abbreviation', ['to lend sb sth'], ['to lend someone something']],
  ['a literary sense beside an everyday one', ['(literary) hawk', 'kite'], ['kite']],
  ['a vulgar sense', ['kite', '(vulgar) an insult'], ['kite']],
])('removes %s', (_, senses, expected) => {
  expect(cleanCedictSenses(senses)).toEqual(expected);
});
