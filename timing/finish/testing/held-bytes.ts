/** Every buffer that can be reached from a value. */
export function heldBuffers(value: unknown, found = new Set<ArrayBufferLike>()) {
  if (ArrayBuffer.isView(value)) found.add(value.buffer);
  else if (value && typeof value === 'object') {
    for (const member of Object.values(value)) heldBuffers(member, found);
  }
  return found;
}

export const heldBytes = (value: unknown) =>
  [...heldBuffers(value)].reduce((total, buffer) => total + buffer.byteLength, 0);
