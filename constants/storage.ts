/** In a browser, every tab takes its turn at the stored data on this lock. */
export const STORAGE_LOCK = 'stored-data';
