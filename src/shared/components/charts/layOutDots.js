const MAX_PITCH = 8;
const MAX_CELL_HEIGHT = 18;
const SHRINK_FACTOR = 0.95;
const RADIUS_TO_PITCH_RATIO = 0.42;

function countByRow(rowIndexes) {
  const countsByRow = new Map();
  for (const rowIndex of rowIndexes)
    countsByRow.set(rowIndex, (countsByRow.get(rowIndex) ?? 0) + 1);
  return [...countsByRow];
}

/** Returns the offsets, in pitches, of `dotCount` dots in centered lines of at most `lineLength`. */
function listOffsets(dotCount, lineLength) {
  const lineCount = Math.ceil(dotCount / lineLength);
  return Array.from({ length: dotCount }, (_, index) => {
    const lineIndex = index % lineCount;
    const lineDotCount = Math.ceil((dotCount - lineIndex) / lineCount);
    return [
      Math.floor(index / lineCount) - (lineDotCount - 1) / 2,
      lineIndex - (lineCount - 1) / 2,
    ];
  });
}

/**
 * Places one dot for each row index in `columns`, at the largest size at which the fullest cell
 * fits. Row 0 is centered on y = 0.
 *
 * @param {number[][]} columns
 * @returns {{ radius: number, dots: { columnIndex: number, x: number, y: number }[] }}
 */
export function layOutDots(columns, { columnWidth, rowHeight }) {
  const cells = columns.flatMap((rowIndexes, columnIndex) =>
    countByRow(rowIndexes).map(([rowIndex, dotCount]) => ({ columnIndex, rowIndex, dotCount })),
  );
  const maxDotCount = Math.max(...cells.map((cell) => cell.dotCount));
  const getLineLength = (pitch) => Math.max(1, Math.floor(columnWidth / pitch) - 1);

  const cellHeight = Math.min(MAX_CELL_HEIGHT, rowHeight);
  let pitch = MAX_PITCH;
  while (getLineLength(pitch) * Math.floor(cellHeight / pitch) < maxDotCount)
    pitch *= SHRINK_FACTOR;

  const dots = cells.flatMap(({ columnIndex, rowIndex, dotCount }) =>
    listOffsets(dotCount, getLineLength(pitch)).map(([offsetX, offsetY]) => ({
      columnIndex,
      x: (columnIndex + 0.5) * columnWidth + offsetX * pitch,
      y: rowIndex * rowHeight + offsetY * pitch,
    })),
  );
  return { radius: RADIUS_TO_PITCH_RATIO * pitch, dots };
}
