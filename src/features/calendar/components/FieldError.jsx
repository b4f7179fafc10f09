import { AlertText } from '@/shared/components';
import { colors } from '@/shared/theme';

export function FieldError({ error }) {
  return error && <AlertText message={error.message} color={colors.danger} />;
}
