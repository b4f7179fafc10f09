/** Returns the loggable parts of `error`. The message is omitted, as it can quote user content. */
export function describeError(error) {
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { errorName: error.name, errorCode: error.code, status: error.status, stackFrames };
}
