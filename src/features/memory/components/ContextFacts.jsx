import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  QueryBoundary,
  Section,
  Skeleton,
  Typography,
} from '@/shared/components';
import { FactRow } from './FactRow';
import { useFacts } from '../hooks/useFacts';

const COLLAPSED_FACT_COUNT = 4;

/** A reply stores only `factIds`, so a fact that is forgotten later is not shown. */
export function ContextFacts({ factIds }) {
  const { t } = useTranslation();
  const { factsById, ...loadState } = useFacts();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_FACT_COUNT);
  const facts = factIds.map((id) => factsById[id]).filter(Boolean);

  return (
    <Section
      title={t('memory.context.facts')}
      detail={facts.length > 1 && t('memory.context.factOrder')}
    >
      {facts.length === 0 ? (
        <QueryBoundary query={loadState} skeleton={<Skeleton heights={[200]} />}>
          <Typography preset="secondary">{t('memory.context.noFacts')}</Typography>
        </QueryBoundary>
      ) : (
        <ListGroup>
          {facts.slice(0, visibleCount).map((fact) => (
            <FactRow key={fact.id} fact={fact} />
          ))}
        </ListGroup>
      )}
      {facts.length > visibleCount && (
        <Button
          isCompact
          variant="secondary"
          label={t('memory.context.allFacts', { count: facts.length })}
          onPress={() => setVisibleCount(facts.length)}
        />
      )}
    </Section>
  );
}
