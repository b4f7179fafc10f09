import { t } from 'i18next';
import { countDaysBetween } from '@morrow/functions/domain/dates';
import { EXPERIMENT_DAY_COUNT } from '@morrow/functions/domain/experiments';

/** Returns 1 on the first day. It is below 1 before that, and passes 28 while the result is due. */
export function getDayNumber({ startDate }, today) {
  return countDaysBetween(startDate, today) + 1;
}

/** Returns the values that the texts about `experiment` interpolate. */
export function getTextValues({ itemName, outcome }) {
  return { name: itemName, outcome: t(`experiments.outcomes.${outcome}`), context: outcome };
}

export function describeStatus(experiment, today) {
  const { status, result, startDate, endDate } = experiment;
  if (status === 'stopped') return t('experiments.stopped.title');
  if (status === 'finished') return t(`experiments.result.verdicts.${result.verdict}`);
  if (today < startDate) return t('experiments.progress.upcoming');

  return t(today > endDate ? 'experiments.progress.followUp' : 'experiments.progress.day', {
    dayNumber: getDayNumber(experiment, today),
    dayCount: EXPERIMENT_DAY_COUNT,
  });
}
