import { useSearchParams } from 'react-router';
import type { z } from 'zod';

export interface AddressFilters<K extends string> {
  values: Partial<Record<K, string>>;
  set: (key: K, value: string | undefined) => void;
  clear: () => void;
}

/**
 * Filters kept in the address, so that a view can be bookmarked. Only for ids, dates and fixed
 * words: typed text may name a patient, and addresses end up in histories and logs.
 */
export function useAddressFilters<K extends string>(
  schemas: Record<K, z.ZodType>,
): AddressFilters<K> {
  const [params, setParams] = useSearchParams();
  const valid = [...params].filter(
    ([key, value]) => Object.hasOwn(schemas, key) && schemas[key as K].safeParse(value).success,
  );
  const values = Object.fromEntries(valid) as Partial<Record<K, string>>;
  const replaceWith = (next: Record<string, string | undefined>): void => {
    const kept = Object.entries(next).filter((entry): entry is [string, string] => !!entry[1]);
    setParams(kept, { replace: true, preventScrollReset: true, flushSync: true });
  };
  return {
    values,
    set: (key, value) => replaceWith({ ...values, [key]: value }),
    clear: () => replaceWith({}),
  };
}
