import * as z from 'zod';

const DEFAULT_SHOP = process.env.EXPO_PUBLIC_DEFAULT_SHOP === 'sample' ? 'sample' : 'dev';

/** In a browser each key is a query parameter. A phone uses the defaults. */
export const devOptionsSchema = z.object({
  /** Each shop has its own records and photos. `dev` starts empty. */
  shop: z.enum(['dev', 'sample', 'edge', 'small', 'large']).default(DEFAULT_SHOP),
  billing: z.enum(['ok', 'unavailable', 'pending', 'cancelled', 'loading', 'buying']).default('ok'),
  camera: z.enum(['granted', 'denied']).default('granted'),
  storage: z.enum(['ok', 'readFailure', 'writeFailure', 'writePending']).default('ok'),
  insets: z.enum(['none', 'phone']).default('none'),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

export type ShopName = DevOptions['shop'];
