import { t } from 'i18next';
import { MAX_GOAL_TITLE_LENGTH } from '@morrow/functions/domain/goals';
import { parseNumberInput } from '@morrow/functions/domain/parseNumberInput';
import { convertFromKilograms, convertToKilograms } from '@morrow/functions/domain/weightUnits';
import { formatGoalAmount, getDefaultTitle } from './goalTexts';

/** Each type has its own target fields, so that switching the type loses no text. */
const NEW_GOAL_VALUES = {
  title: '',
  type: 'steps',
  direction: 'atLeast',
  frequency: 'daily',
  weeklyCount: 3,
  steps: '8000',
  hours: '7',
  minutes: '30',
  weight: '',
  active_kcal: '400',
};

/** In steps, minutes, kg and kcal. */
const TARGET_RANGES = {
  steps: [1, 100_000],
  sleep: [60, 960],
  weight: [30, 400],
  active_kcal: [1, 10_000],
};

function buildTargetValues({ type, target }, weightUnit) {
  switch (type) {
    case 'manual':
      return {};
    case 'sleep':
      return { hours: String(Math.floor(target / 60)), minutes: String(target % 60) };
    case 'weight':
      return { weight: String(convertFromKilograms(target, weightUnit)) };
    default:
      return { [type]: String(target) };
  }
}

/** Returns the form values for `goal`, or for a new goal if it is undefined. */
export function buildFormValues(goal, weightUnit) {
  if (!goal) return NEW_GOAL_VALUES;

  const { type, direction, frequency, weeklyCount = NEW_GOAL_VALUES.weeklyCount } = goal;
  // A default title stays empty, so that it follows a changed target.
  const title = goal.title === getDefaultTitle(goal, weightUnit) ? '' : goal.title;
  const targetValues = buildTargetValues(goal, weightUnit);
  return { ...NEW_GOAL_VALUES, ...targetValues, title, type, direction, frequency, weeklyCount };
}

function parseAmount(values, weightUnit) {
  const errors = {};
  function parseField(name, { isInteger }) {
    const number = parseNumberInput(values[name].trim() || '0', { isInteger });
    if (number === null) {
      errors[name] = { message: t(`goals.form.errors.${isInteger ? 'notInteger' : 'notNumber'}`) };
    }
    return number ?? NaN;
  }

  switch (values.type) {
    case 'sleep': {
      const hours = parseField('hours', { isInteger: false });
      return {
        amount: Math.round(hours * 60) + parseField('minutes', { isInteger: true }),
        errors,
      };
    }
    case 'weight': {
      const weight = parseField('weight', { isInteger: false });
      return { amount: convertToKilograms(weight, weightUnit), errors };
    }
    default:
      return { amount: parseField(values.type, { isInteger: true }), errors };
  }
}

/** Returns `{ goalTarget }`, or `{ errors }` by field name. */
export function parseGoalTarget(values, weightUnit) {
  const { type, direction } = values;
  if (type === 'manual') return { goalTarget: { type, target: 1, direction: 'atLeast' } };

  const { amount, errors } = parseAmount(values, weightUnit);
  if (Object.keys(errors).length > 0) return { errors };

  const [minimum, maximum] = TARGET_RANGES[type];
  if (amount >= minimum && amount <= maximum) {
    return { goalTarget: { type, target: amount, direction } };
  }
  const message = t('goals.form.errors.outOfRange', {
    minimum: formatGoalAmount(type, minimum, weightUnit),
    maximum: formatGoalAmount(type, maximum, weightUnit),
  });
  return { errors: { [type === 'sleep' ? 'hours' : type]: { message } } };
}

/** The react-hook-form resolver. Its `values` are the goal's editable fields. */
export function resolveGoalForm(values, { weightUnit }) {
  const { goalTarget, errors = {} } = parseGoalTarget(values, weightUnit);
  const title = values.title.trim();
  if (!title && values.type === 'manual') {
    errors.title = { message: t('goals.form.errors.titleRequired') };
  }
  if (title.length > MAX_GOAL_TITLE_LENGTH) {
    errors.title = { message: t('goals.form.errors.titleTooLong') };
  }
  if (Object.keys(errors).length > 0) return { values: {}, errors };

  return {
    values: {
      ...goalTarget,
      title: title || getDefaultTitle(goalTarget, weightUnit),
      frequency: values.frequency,
      weeklyCount: values.frequency === 'weekly' ? values.weeklyCount : undefined,
    },
    errors,
  };
}
