import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import type { HelpArticle } from '../../hooks/support/useHelpSections';
import { spacing } from '../../theme';

interface HelpArticleRowProps {
  article: HelpArticle;
}

export default function HelpArticleRow({
  article,
}: HelpArticleRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        title={article.question}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="muted" style={styles.answer}>
          {article.answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
