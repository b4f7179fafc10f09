import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { containerPresets, radius, spacing, textPresets } from '@/shared/theme';

// Links and images stay disabled: a generated URL could carry journal text to any host.
const MARKDOWN_PARSER = MarkdownIt('zero').enable([
  'emphasis',
  'escape',
  'heading',
  'list',
  'newline',
]);

export function CoachBubble({ text, children }) {
  return (
    <View style={styles.bubble}>
      {children ?? (
        <Markdown markdownit={MARKDOWN_PARSER} style={markdownStyles}>
          {text}
        </Markdown>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...containerPresets.bubble,
    alignSelf: 'flex-start',
    maxWidth: '88%',
    borderTopLeftRadius: radius.tail,
  },
});

const LIST_CONTENT_STYLE = { flex: undefined, flexShrink: 1 };

const markdownStyles = StyleSheet.create({
  body: { ...textPresets.body, gap: spacing.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  // The default `flex: 1` has no width in a bubble that is sized by its content.
  bullet_list_content: LIST_CONTENT_STYLE,
  ordered_list_content: LIST_CONTENT_STYLE,
  heading1: textPresets.subheading,
  heading2: textPresets.subheading,
  heading3: textPresets.subheading,
});
