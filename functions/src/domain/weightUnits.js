const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** Rounds to 0.01 kg as synced values are, so that a weighing of 160 lb equals a target of 160 lb. */
export function convertToKilograms(weight, weightUnit) {
  return Number((weight * KILOGRAMS_PER_UNIT[weightUnit]).toFixed(2));
}

export function convertFromKilograms(weightKg, weightUnit) {
  return weightKg / KILOGRAMS_PER_UNIT[weightUnit];
}
