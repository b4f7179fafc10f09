import fc from 'fast-check';
import { MarkdownIt } from 'react-native-markdown-display';
import { buildJournalMarkdown } from './buildJournalMarkdown';

const entry = { author: 'user', localDate: '2027-01-08', text: 'Foggy.' };

describe('buildJournalMarkdown', () => {
  it('writes one heading per date', () => {
    const markdown = buildJournalMarkdown([entry, entry, { ...entry, localDate: '2027-01-09' }]);

    expect(markdown.match(/^## .*/gm)).toEqual([
      '## Friday 8 January 2027',
      '## Saturday 9 January 2027',
    ]);
  });

  it('links a photo by its path in the archive', () => {
    expect(buildJournalMarkdown([{ ...entry, photoUrl: 'photos/a.jpg' }])).toContain(
      '![Photo](photos/a.jpg)',
    );
  });

  it("renders the user's text as paragraphs only", () => {
    const parser = MarkdownIt({ html: true });
    const fragmentArbitrary = fc.constantFrom(
      '\n',
      '    ',
      'word',
      '# ',
      '- ',
      '1. ',
      '> ',
      '===',
      '---',
      '**',
      '`',
      '<img src=x>',
      '![a](b)',
      '\\',
    );
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), (fragments) => {
        const html = parser.render(buildJournalMarkdown([{ ...entry, text: fragments.join('') }]));

        expect(html.split('</h3>')[1]).not.toMatch(/<(?!\/?p>|br>)/);
      }),
    );
  });
});
