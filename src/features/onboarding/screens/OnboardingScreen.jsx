import { useIsFocused } from '@react-navigation/native';
import { useAuth } from '@/features/auth/hooks/useAuth';
import { useBackHandler } from '@/shared/hooks/useBackHandler';
import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { useUpdateUser } from '@/shared/hooks/useUser';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { CoachStep } from '../components/CoachStep';
import { GoalsStep } from '../components/GoalsStep';
import { HealthStep } from '../components/HealthStep';
import { NotificationStep } from '../components/NotificationStep';
import { StepHeader } from '../components/StepHeader';

const STEPS = [GoalsStep, CoachStep, HealthStep, NotificationStep];
const INITIAL_PROGRESS = { stepIndex: 0, answers: { selectedOptions: [], freeText: '' } };

export function OnboardingScreen() {
  const { signOut } = useAuth();
  const updateUser = useUpdateUser();
  const isFocused = useIsFocused();
  const [{ stepIndex, answers }, saveProgress] = useLocalValue(
    LOCAL_VALUES.onboardingProgress,
    INITIAL_PROGRESS,
  );
  const Step = STEPS[stepIndex];

  function openPreviousStep() {
    saveProgress({ stepIndex: stepIndex - 1, answers });
  }

  function completeStep() {
    if (stepIndex === STEPS.length - 1) updateUser({ isOnboarded: true });
    else saveProgress({ stepIndex: stepIndex + 1, answers });
  }

  useBackHandler(openPreviousStep, isFocused && stepIndex > 0);

  return (
    <Step
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={stepIndex > 0 ? openPreviousStep : signOut}
        />
      }
      answers={answers}
      onChangeAnswers={(newAnswers) => saveProgress({ stepIndex, answers: newAnswers })}
      onComplete={completeStep}
    />
  );
}
