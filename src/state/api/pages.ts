import { readData } from './client';

interface Page<Item> {
  next?: string | null;
  results: Item[];
}

/** Returns every item of a paged list. `requestPage` receives the query for each page. */
export async function readAllPages<Item>(
  requestPage: (query: { offset: number }) => Promise<{ data?: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let page: Page<Item>;
  do {
    page = await readData(requestPage({ offset: items.length }));
    items.push(...page.results);
  } while (page.next);
  return items;
}
