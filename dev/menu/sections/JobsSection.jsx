import { Button, Section } from '@/shared/components';
import { useDevCommand } from '../useDevCommand';

const TASK_LABELS = {
  updatePatterns: 'Run the pattern job',
  createWeeklyInsight: 'Run the weekly job',
};

export function JobsSection({ onClose }) {
  const runDevCommand = useDevCommand();

  async function runTask(taskName) {
    await runDevCommand('runUserTask', { taskName });
    onClose();
  }

  return (
    <Section title="Jobs">
      {Object.entries(TASK_LABELS).map(([taskName, label]) => (
        <Button
          key={taskName}
          isCompact
          variant="secondary"
          label={label}
          onPress={() => runTask(taskName)}
        />
      ))}
    </Section>
  );
}
