const FULL = /quota|ENOSPC|no space|enough space|out of space|disk is full|SQLITE_FULL/i;

/** One sentence for the user on why storage failed. */
export function failureReason(error: unknown) {
  const { name = '', message = 'The storage did not answer' } = Object(error) as Partial<Error>;
  if (FULL.test(`${name} ${message}`)) return 'The storage is full. Free some space and try again.';
  return message.replace(/\.?$/, '.');
}
