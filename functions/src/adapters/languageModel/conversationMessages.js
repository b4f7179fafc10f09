function describeEntry({ author, kind, localDate, text, checkIn }) {
  if (author === 'coach') return text;
  if (kind === 'checkin') return `[${localDate}, check-in] ${JSON.stringify(checkIn)}`;
  return kind === 'text' ? `[${localDate}] ${text}` : `[${localDate}, ${kind}] ${text}`;
}

function attachPhoto({ role, content }, { bytes, contentType }) {
  const url = `data:${contentType};base64,${Buffer.from(bytes).toString('base64')}`;
  return {
    role,
    content: [
      { type: 'text', text: content },
      { type: 'image_url', image_url: { url } },
    ],
  };
}

/** Many chat templates refuse a conversation unless its roles alternate, starting with `user`. */
export function buildConversationMessages({ previousEntries, entry, photo }) {
  const messages = [];
  for (const threadEntry of [...previousEntries, entry]) {
    const role = threadEntry.author === 'coach' ? 'assistant' : 'user';
    const content = describeEntry(threadEntry);
    const previousMessage = messages.at(-1);

    if (previousMessage?.role === role) previousMessage.content += `\n\n${content}`;
    else if (previousMessage || role === 'user') messages.push({ role, content });
  }
  return photo ? messages.with(-1, attachPhoto(messages.at(-1), photo)) : messages;
}
