const UNGROUPED_DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Plain digits, or groups of three digits with one kind of separator. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*)$/;
const FRACTION_PATTERN = /^(.+)([.,])(\d+)$/;

function parseInteger(text) {
  return INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

function parseDecimal(text) {
  if (UNGROUPED_DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));

  const [, integerPart, separator, fraction] = text.match(FRACTION_PATTERN) ?? [];
  const hasFraction = fraction !== undefined && !integerPart.includes(separator);
  return hasFraction ? Number(`${parseInteger(integerPart)}.${fraction}`) : parseInteger(text);
}

/**
 * Parses a non-negative number in European or US notation, and returns null if `text` is invalid.
 * The single separator in "8,000" or "8.000" groups thousands if `isInteger` is true, and is the
 * decimal separator otherwise.
 */
export function parseNumberInput(text, { isInteger = false } = {}) {
  const normalizedText = text.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  const number = isInteger ? parseInteger(normalizedText) : parseDecimal(normalizedText);
  return Number.isFinite(number) ? number : null;
}
