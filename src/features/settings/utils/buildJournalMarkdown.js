import { t } from 'i18next';
import { formatDate } from '@/shared/utils/dateFormats';

const INLINE_MARKUP = /[\\`*_~[\]<>&#|]/g;
const INDENTATION = /^[ \t]+/gm;
const BLOCK_MARKUP = /^(\d*)([-+=]|(?<=\d)[.)])/gm;

/** Returns Markdown that renders as `text`, with no links, images, HTML or headings. */
function escapeMarkdown(text) {
  return text
    .replace(INDENTATION, '')
    .replace(INLINE_MARKUP, '\\$&')
    .replace(BLOCK_MARKUP, '$1\\$2');
}

function formatRatings({ mood, energy } = {}) {
  return Object.entries({ mood, energy })
    .filter(([, rating]) => rating !== undefined)
    .map(([metric, rating]) => `${t(`common.metrics.${metric}`)} ${rating}/5`)
    .join(' · ');
}

function listEntryParagraphs(entry, labels) {
  const text = escapeMarkdown(entry.text);
  return [
    `### ${labels[entry.author]}`,
    formatRatings(entry.checkIn),
    entry.author === 'coach' ? text.replaceAll('\\*', '*') : text,
    entry.photoUrl && `![${labels.photo}](${entry.photoUrl})`,
    entry.audioUrl && `[${labels.audio}](${entry.audioUrl})`,
  ].filter(Boolean);
}

/** Returns `entries`, which are in ascending order, as one Markdown document. */
export function buildJournalMarkdown(entries) {
  const labels = t('settings.export.markdown', { returnObjects: true });
  const paragraphs = entries.flatMap((entry, index) => {
    const startsDate = entry.localDate !== entries[index - 1]?.localDate;
    const dateHeading = startsDate ? [`## ${formatDate(entry.localDate, 'full')}`] : [];
    return [...dateHeading, ...listEntryParagraphs(entry, labels)];
  });
  return `${[`# ${labels.title}`, ...paragraphs].join('\n\n')}\n`;
}
