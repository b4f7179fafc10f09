const KILOGRAMS_PER_POUND = 0.45359237;

/** Rounds to 0.01 kg as synced values are, so that a weighing of 160 lb equals a target of 160 lb. */
export function convertToKilograms(weight, weightUnit) {
  return Number((weightUnit === 'lb' ? weight * KILOGRAMS_PER_POUND : weight).toFixed(2));
}

/** Rounds to 0.1 lb, so that a weight entered in pounds reads back as it was entered. */
export function convertFromKilograms(weightKg, weightUnit) {
  return weightUnit === 'lb' ? Number((weightKg / KILOGRAMS_PER_POUND).toFixed(1)) : weightKg;
}
