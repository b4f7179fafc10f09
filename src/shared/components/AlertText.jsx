import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Typography } from './Typography';

/** Shows `message` and announces it, which the `alert` role alone does not do on a phone. */
export function AlertText({ message, ...textProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Typography role="alert" preset="secondary" {...textProps}>
      {message}
    </Typography>
  );
}
