import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../utils/matchesSearch';

const PUNCTUATION_PATTERN = /[¿?¡!.,'’]/g;

export interface HelpArticle {
  question: string;
  answer: string;
  /** Other words that people search for. They are never shown. */
  keywords: string;
}

interface HelpSection {
  title: string;
  articles: HelpArticle[];
}

/** Returns the sections that have articles matching `searchText`, with only those articles. */
export function useHelpSections(searchText: string): HelpSection[] {
  const { t } = useTranslation('help');
  const searchWords = searchText.replace(PUNCTUATION_PATTERN, ' ');

  return Object.values(t('sections', { returnObjects: true }))
    .map(({ title, articles }) => ({
      title,
      articles: Object.values<HelpArticle>(articles).filter(
        ({ question, answer, keywords }) =>
          matchesSearch(`${question} ${answer} ${keywords}`, searchWords),
      ),
    }))
    .filter(section => section.articles.length > 0);
}
