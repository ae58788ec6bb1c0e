import type { ToolDefinition, ToolParams } from '../types/tool';
import { foldSearchText } from './searchText';

export interface SearchMatch {
  tool: ToolDefinition;
  /** The tool's title, or that of an entry inside it. */
  title: string;
  params?: ToolParams;
}

export interface SearchIndexEntry extends SearchMatch {
  titleWords: readonly string[];
  allWords: readonly string[];
}

/** Splits into words, with British spellings reduced to American ones. */
function splitWords(text: string): string[] {
  return foldSearchText(text)
    .replace(/ae/g, 'e')
    .replace(/our/g, 'or')
    .split(/[\s\-–/(),.'’]+/)
    .filter(word => word !== '');
}

function createEntry(
  match: SearchMatch,
  keywords: readonly string[],
): SearchIndexEntry {
  const titleWords = splitWords(match.title);
  return {
    ...match,
    titleWords,
    allWords: [...titleWords, ...keywords.flatMap(splitWords)],
  };
}

export function createSearchIndex(
  tools: readonly ToolDefinition[],
): SearchIndexEntry[] {
  return [
    ...tools.map(tool =>
      createEntry({ tool, title: tool.title }, [
        ...tool.keywords,
        tool.summary,
      ]),
    ),
    ...tools.flatMap(tool =>
      (tool.searchEntries ?? []).map(({ title, params, keywords }) =>
        createEntry({ tool, title, params }, keywords),
      ),
    ),
  ];
}

/** Finds entries in which each word of `query` starts a word. Title matches come first. */
export function searchTools(
  index: readonly SearchIndexEntry[],
  query: string,
): SearchMatch[] {
  // "colou" is "colour" typed so far.
  const queryWords = splitWords(query.replace(/(colo)u$/i, '$1'));
  const hasAllQueryWords = (words: readonly string[]): boolean =>
    queryWords.every(queryWord =>
      words.some(word => word.startsWith(queryWord)),
    );
  const matches = index.filter(entry => hasAllQueryWords(entry.allWords));
  return [
    ...matches.filter(entry => hasAllQueryWords(entry.titleWords)),
    ...matches.filter(entry => !hasAllQueryWords(entry.titleWords)),
  ];
}
