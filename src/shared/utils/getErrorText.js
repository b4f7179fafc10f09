import { t } from 'i18next';

/**
 * Returns the user-facing text for an ApiError `code`, from `<section>.errors` if that has one and
 * otherwise from `common.errors`.
 */
export function getErrorText(code, section = 'common') {
  return t([`${section}.errors.${code}`, `common.errors.${code}`, 'common.errors.unknown']);
}
