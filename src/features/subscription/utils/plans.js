import { t } from 'i18next';

export function formatPlanPrice({ period, displayPrice }) {
  return t(`subscription.plans.${period}.price`, { displayPrice });
}

/** Returns how much less the yearly plan costs than twelve months, or 0 if a plan is missing. */
export function computeSavingPercent(plans) {
  const findPrice = (period) => plans.find((plan) => plan.period === period)?.price;
  return Math.round(100 * (1 - findPrice('year') / (12 * findPrice('month')))) || 0;
}
