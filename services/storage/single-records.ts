import type { z } from 'zod';

import type { Backend } from '@/types/storage';

import { decode, encode, type Reading } from './format';

/** The records of which there is one each, such as the settings. */
export function createSingleRecords({ keyValues, inTurn }: Backend) {
  /** A damaged or newer record is never overwritten: the app carries on under a spare key. */
  async function locate<Value>(key: string, schema: z.ZodType<Value>) {
    const main = decode(await keyValues.getItem(key), schema);
    if (!main.fault) return { ...main, writeKey: key };
    const writeKey = `${key}.spare`;
    const { value } = decode(await keyValues.getItem(writeKey), schema);
    return { value, fault: value === null ? main.fault : null, writeKey };
  }

  /** Rejects only when the storage itself fails. */
  async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Reading<Value>> {
    const { value, fault } = await locate(key, schema);
    return { value, fault };
  }

  /** `updateRecord` for a caller that already has its turn. */
  async function updateRecordInTurn<Value>(
    key: string,
    schema: z.ZodType<Value>,
    change: (stored: Value | null) => Value,
  ) {
    const { value, writeKey } = await locate(key, schema);
    const changed = change(value);
    if (changed !== value) await keyValues.setItem(writeKey, encode(changed, schema));
  }

  /** Changes what is stored rather than a copy in memory, which another tab may have outdated. */
  const updateRecord: typeof updateRecordInTurn = (key, schema, change) =>
    inTurn(() => updateRecordInTurn(key, schema, change));

  const writeRecord = <Value>(key: string, schema: z.ZodType<Value>, value: Value) =>
    updateRecord(key, schema, () => value);

  const removeRecordInTurn = (key: string) => keyValues.multiRemove([key, `${key}.spare`]);

  return { readRecord, updateRecord, updateRecordInTurn, writeRecord, removeRecordInTurn };
}
