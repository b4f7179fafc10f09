import Brain from 'lucide-react-native/icons/brain';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  MessageView,
  NavigationBar,
  Notice,
  QueryBoundary,
  Screen,
  showToast,
} from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { colors } from '@/shared/theme';
import { isCurrentFact } from '@morrow/functions/domain/facts';
import { FactFields } from '../components/FactFields';
import { FactSources } from '../components/FactSources';
import { useFactActions } from '../hooks/useFactActions';
import { useFacts } from '../hooks/useFacts';

function FactForm({ fact, onClose }) {
  const { t } = useTranslation();
  const { editFact, forgetFact } = useFactActions(fact);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: fact.text, category: fact.category, isPinned: Boolean(fact.isPinned) },
  });
  const allowExit = useDiscardGuard(formState.isDirty);

  async function handleSave(values) {
    if (!(await editFact(values))) return;
    allowExit();
    onClose();
  }

  async function handleForget() {
    if (!(await forgetFact())) return;
    showToast(t('memory.forget.done'));
    allowExit();
    onClose();
  }

  return (
    <Screen
      header={<NavigationBar title={t('memory.fact.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!formState.isDirty && isCurrentFact(fact)}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(handleSave)}
        />
      }
    >
      {!isCurrentFact(fact) && <Notice message={t('memory.fact.superseded')} />}
      <FactFields control={control} />
      <Button
        variant="secondary"
        icon={Trash}
        label={t('memory.forget.action')}
        onPress={handleForget}
      />
      <FactSources fact={fact} />
    </Screen>
  );
}

export function FactScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { factsById, ...loadState } = useFacts();
  const fact = factsById[route.params.factId];

  if (fact) return <FactForm key={fact.id} fact={fact} onClose={navigation.goBack} />;
  return (
    <Screen header={<NavigationBar />}>
      <QueryBoundary query={loadState}>
        <MessageView icon={Brain} color={colors.weight} title={t('memory.fact.missing')} />
      </QueryBoundary>
    </Screen>
  );
}
