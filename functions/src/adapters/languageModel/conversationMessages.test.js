import fc from 'fast-check';
import { buildConversationMessages } from './conversationMessages';

function buildEntry(author, text) {
  return { author, text, kind: 'text', localDate: '2027-01-08' };
}

describe('buildConversationMessages', () => {
  it('alternates roles from user to user for any thread', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('user', 'coach')), (authors) => {
        const previousEntries = authors.map((author) => buildEntry(author, 'Text'));

        const messages = buildConversationMessages({
          previousEntries,
          entry: buildEntry('user', 'Now'),
        });

        expect(messages.map(({ role }) => role).join()).toMatch(/^user(,assistant,user)*$/);
      }),
    );
  });

  it('keeps the text of consecutive user entries', () => {
    const messages = buildConversationMessages({
      previousEntries: [buildEntry('user', 'First')],
      entry: buildEntry('user', 'Second'),
    });

    expect(messages[0].content).toBe('[2027-01-08] First\n\n[2027-01-08] Second');
  });
});
