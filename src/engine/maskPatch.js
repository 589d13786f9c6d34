// A patch is the difference between two masks, as a Uint32Array of entries over mask words:
//   uniform run:  start, count, oldWord, newWord
//   literal run:  start, LITERAL_FLAG + count, then `count` words of old XOR new

const LITERAL_FLAG = 0x40000000;

// Inside a literal run, a uniform run costs its own 4 words and 2 for the next literal header.
const MIN_UNIFORM_RUN_LENGTH = 6;

// A gap of unchanged words that is no longer than a literal header is stored as zeros.
const MAX_LITERAL_GAP = 2;

function createPatchWriter() {
  const entries = [];
  let literalCountIndex = 0;
  let literalEnd = -Infinity;

  function writeLiteralRun(start, end, difference) {
    if (start < literalEnd || start > literalEnd + MAX_LITERAL_GAP) {
      literalCountIndex = entries.push(start, LITERAL_FLAG) - 1;
      literalEnd = start;
    }
    entries[literalCountIndex] += end - literalEnd;
    for (; literalEnd < end; literalEnd++) entries.push(literalEnd < start ? 0 : difference);
  }

  function writeRun(start, end, oldWord, newWord) {
    if (end - start < MIN_UNIFORM_RUN_LENGTH) {
      writeLiteralRun(start, end, oldWord ^ newWord);
    } else {
      entries.push(start, end - start, oldWord, newWord);
      literalEnd = -Infinity;
    }
  }

  return { writeRun, getPatch: () => new Uint32Array(entries) };
}

function transferRange(oldWords, newWords, { start, end }, writeRun) {
  let index = start;
  while (index < end) {
    const oldWord = oldWords[index];
    const newWord = newWords[index];
    const runStart = index++;
    if (oldWord === newWord) continue;
    while (index < end && newWords[index] === newWord && oldWords[index] === oldWord) index++;
    writeRun(runStart, index, oldWord, newWord);
  }
  oldWords.set(newWords.subarray(start, end), start);
}

/**
 * Copies `newWords` to `oldWords` within `wordRanges`, which may overlap, and returns the patch
 * of that change.
 */
export function transferWords(oldWords, newWords, wordRanges) {
  const writer = createPatchWriter();
  for (const range of wordRanges) transferRange(oldWords, newWords, range, writer.writeRun);
  return writer.getPatch();
}

/** Changes `words` from the old state of `patch` to its new state, or back if `isReversed`. */
export function applyPatch(words, patch, isReversed) {
  let offset = 0;
  while (offset < patch.length) {
    const start = patch[offset++];
    const count = patch[offset++];
    if (count < LITERAL_FLAG) {
      words.fill(patch[isReversed ? offset : offset + 1], start, start + count);
      offset += 2;
    } else {
      const end = start + count - LITERAL_FLAG;
      for (let index = start; index < end; index++) words[index] ^= patch[offset++];
    }
  }
}
