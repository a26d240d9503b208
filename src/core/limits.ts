import { AppError } from './errors';
import type { AppData } from './schema';

export const FREE_LIMITS = { materials: 30, products: 10 } as const;

export type LimitedCollection = keyof typeof FREE_LIMITS;

export function canCreateRecord(data: AppData, collection: LimitedCollection): boolean {
  return data.settings.proUnlocked || data[collection].length < FREE_LIMITS[collection];
}

export function assertCanCreateRecord(data: AppData, collection: LimitedCollection): void {
  if (canCreateRecord(data, collection)) return;
  throw new AppError(
    'freeLimitReached',
    `${collection} count ${data[collection].length} is at or above the free limit ${FREE_LIMITS[collection]}`,
  );
}
