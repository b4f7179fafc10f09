/**
 * Returns the largest p-value that the Benjamini-Hochberg procedure accepts at
 * `falseDiscoveryRate`, or -Infinity if it accepts none.
 */
export function findDiscoveryThreshold(pValues, falseDiscoveryRate) {
  const threshold = pValues
    .toSorted((first, second) => first - second)
    .findLast((pValue, index) => pValue <= (falseDiscoveryRate * (index + 1)) / pValues.length);
  return threshold ?? -Infinity;
}
