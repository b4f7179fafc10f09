import { Typography } from '@/shared/components';
import { colors } from '@/shared/theme';

export function FieldError({ error }) {
  return (
    error && (
      <Typography role="alert" preset="secondary" color={colors.danger}>
        {error.message}
      </Typography>
    )
  );
}
