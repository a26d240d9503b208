import { devOptionsSchema, type DevOptions } from '../devOptions';

const SELECTED_SHOP_KEY = 'selectedShop';

/** Returns false after a reload, and after Back or Forward from another page. */
function isNewNavigation(): boolean {
  const [entry] = performance.getEntriesByType('navigation');
  return entry instanceof PerformanceNavigationTiming && entry.type === 'navigate';
}

/** In-app navigation drops the query, so the tab stores its `shop` parameter for a reload. */
function resolveShopParameter(query: URLSearchParams): string | undefined {
  const shop = query.get('shop');
  if (shop) sessionStorage.setItem(SELECTED_SHOP_KEY, shop);
  else if (isNewNavigation()) sessionStorage.removeItem(SELECTED_SHOP_KEY);
  return sessionStorage.getItem(SELECTED_SHOP_KEY) ?? undefined;
}

/** Parses the page's query parameters. Throws on an invalid value. */
export function readQueryOptions(): DevOptions {
  const query = new URLSearchParams(location.search);
  return devOptionsSchema.parse({
    ...Object.fromEntries(query),
    shop: resolveShopParameter(query),
  });
}
