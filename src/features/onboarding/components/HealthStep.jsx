import { useServices } from '@/services/ServicesContext';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { PermissionStep } from './PermissionStep';

const BENEFITS = [
  { name: 'sleep', ...METRIC_STYLES.sleepMinutes },
  { name: 'activity', ...METRIC_STYLES.steps },
  { name: 'heart', ...METRIC_STYLES.heartRate },
  { name: 'weight', ...METRIC_STYLES.weightKg },
];

export function HealthStep({ header, onComplete }) {
  const { health } = useServices();
  return (
    <PermissionStep
      header={header}
      textSection="health"
      benefits={BENEFITS}
      requestPermission={health.requestPermission}
      onComplete={onComplete}
    />
  );
}
