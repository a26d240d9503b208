import { useState, type ComponentType, type ReactElement } from 'react';

import { findRecord } from '@/core/records';
import type { AppData, CollectionName } from '@/core/schema';
import { useAppData } from '@/hooks/useAppData';

import { NotFoundScreen } from './NotFoundScreen';

export interface RecordScreenProps<T> {
  record: T;
  /** The data that contains `record`. */
  data: AppData;
}

interface RecordGateProps<Name extends CollectionName> {
  collection: Name;
  id: string;
  screen: ComponentType<RecordScreenProps<AppData[Name][number]>>;
}

/**
 * Renders `screen` for the record, or the not-found state. A screen that deletes its record keeps
 * its last data while it closes, instead of flashing the not-found state.
 */
export function RecordGate<Name extends CollectionName>({
  collection,
  id,
  screen: Screen,
}: RecordGateProps<Name>): ReactElement {
  const currentData = useAppData();
  const [data, setData] = useState(currentData);
  const findRecordIn = (source: AppData): AppData[Name][number] | undefined =>
    findRecord<AppData[Name][number]>(source[collection], id);

  if (currentData !== data && findRecordIn(currentData)) setData(currentData);

  const record = findRecordIn(data);
  return record ? <Screen key={id} record={record} data={data} /> : <NotFoundScreen />;
}
