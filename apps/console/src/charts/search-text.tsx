import { createContext, use, useState, type ReactNode } from 'react';

type SearchText = [text: string, setText: (text: string) => void];

const SearchTextContext = createContext<SearchText>(['', () => undefined]);

/** A search may name a patient, so it outlives its page in memory only, until the session ends. */
export function SearchTextProvider({ children }: { children: ReactNode }): ReactNode {
  return <SearchTextContext value={useState('')}>{children}</SearchTextContext>;
}

export function useSearchText(): SearchText {
  return use(SearchTextContext);
}
