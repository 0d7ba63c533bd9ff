import { backend } from './backend';
import { createSingleRecords } from './single-records';

export const { readRecord, updateRecord, writeRecord } = createSingleRecords(backend);
