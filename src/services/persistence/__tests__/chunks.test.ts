import fc from 'fast-check';

import { assertProperty } from '@test/arbitraries/assertProperty';

import { areChunksEqual, splitIntoChunks } from '../chunks';

/** New chunks hold 8 records. */
const MAX_LENGTH = 10;

function buildRecords(count) {
  return Array.from({ length: count }, () => ({}));
}

function buildChunks() {
  return splitIntoChunks(buildRecords(400), [], MAX_LENGTH);
}

function applyEdit(savedChunks, { index, deleteCount = 0, insertCount = 0 }) {
  const records = savedChunks.flat().toSpliced(index, deleteCount, ...buildRecords(insertCount));
  return { records, chunks: splitIntoChunks(records, savedChunks, MAX_LENGTH) };
}

/** Returns the number of changed chunks after each of `edits`. */
function countChangedChunks(edits) {
  let savedChunks = buildChunks();
  return edits.map((edit) => {
    const { chunks } = applyEdit(savedChunks, edit);
    const changedChunks = chunks.filter(
      (chunk, index) => !areChunksEqual(chunk, savedChunks[index] ?? []),
    );
    savedChunks = chunks;
    return changedChunks.length;
  });
}

describe('splitIntoChunks', () => {
  it.each([15, 16, 17])('changes one chunk when record %i is replaced', (index) => {
    expect(countChangedChunks([{ index, deleteCount: 1, insertCount: 1 }])).toEqual([1]);
  });

  it('passes the excess of a full chunk only as far as the next one with room', () => {
    const edits = Array(5).fill({ index: 20, insertCount: 1 });

    expect(countChangedChunks(edits)).toEqual([1, 1, 2, 2, 3]);
  });

  it('changes two chunks when the last record of a chunk is deleted', () => {
    const edits = Array(8).fill({ index: 16, deleteCount: 1 });

    expect(countChangedChunks(edits)).toEqual([1, 1, 1, 1, 1, 1, 1, 2]);
  });

  it('keeps every record in order, in chunks of 1 to maxLength records', () => {
    const editArbitrary = fc.record({
      index: fc.nat(400),
      deleteCount: fc.nat(30),
      insertCount: fc.nat(30),
    });

    assertProperty(
      fc.property(fc.array(editArbitrary, { minLength: 1 }), (edits) => {
        let savedChunks = buildChunks();
        for (const edit of edits) {
          const { records, chunks } = applyEdit(savedChunks, edit);
          expect(areChunksEqual(chunks.flat(), records)).toBe(true);
          expect(chunks.filter(({ length }) => length < 1 || length > MAX_LENGTH)).toEqual([]);
          savedChunks = chunks;
        }
      }),
    );
  });
});
