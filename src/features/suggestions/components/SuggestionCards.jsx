import { SuggestionCard } from './SuggestionCard';
import { useAnalysisResult } from '../hooks/useAnalysisResult';

/** Shows the suggestions of `reply` as soon as the analysis of its entry has stored them. */
export function SuggestionCards({ reply }) {
  useAnalysisResult(reply);

  return Object.keys(reply.suggestions ?? {})
    .sort()
    .map((id) => (
      <SuggestionCard
        key={id}
        replyId={reply.id}
        suggestionId={id}
        suggestion={reply.suggestions[id]}
      />
    ));
}
