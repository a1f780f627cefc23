/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ς: 'σ',
};

/** A name as it is compared: no case, no accents, and single spaces for punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
    .replace(/[łøßæœđðþıħŧŋς]/g, (letter) => PLAIN_SPELLINGS[letter])
    .replace(/[\s!-/:-@[-`{-~\u00a1-\u00bf\u02b9-\u02bf\u2000-\u206f\u3000-\u3004\u3008-\u301f\u30fb]+/g, ' ')
    .trim();
}
