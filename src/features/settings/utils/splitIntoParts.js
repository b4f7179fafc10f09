/** Splits `files` in order into parts whose `byteCount` total is at most `maxPartBytes`. */
export function splitIntoParts(files, maxPartBytes) {
  const parts = [];
  let partBytes = Infinity;

  for (const file of files) {
    if (partBytes + file.byteCount > maxPartBytes) {
      parts.push([]);
      partBytes = 0;
    }
    parts.at(-1).push(file);
    partBytes += file.byteCount;
  }
  return parts;
}
