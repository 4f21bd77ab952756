import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../utils/matchesSearch';

/** Words of one or two letters are skipped, because they occur in every article. */
const SEARCH_WORD_PATTERN = /[^\s¿?¡!.,'’]{3,}/g;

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

function countMatchingWords(
  { question, answer, keywords }: HelpArticle,
  words: string[],
): number {
  const text = `${question} ${answer} ${keywords}`;
  return words.filter(word => matchesSearch(text, word)).length;
}

/** Keeps the articles that contain the most words of `searchText`, and at least half of them. */
export function useHelpSections(searchText: string): HelpSection[] {
  const { t } = useTranslation('help');
  const sections = Object.values(t('sections', { returnObjects: true })).map(
    ({ title, articles }) => ({
      title,
      articles: Object.values<HelpArticle>(articles),
    }),
  );
  const words = searchText.match(SEARCH_WORD_PATTERN) ?? [];
  const matchCounts = sections
    .flatMap(section => section.articles)
    .map(article => countMatchingWords(article, words));
  const requiredCount = Math.max(words.length / 2, ...matchCounts);

  return sections
    .map(({ title, articles }) => ({
      title,
      articles: articles.filter(
        article => countMatchingWords(article, words) >= requiredCount,
      ),
    }))
    .filter(section => section.articles.length > 0);
}
