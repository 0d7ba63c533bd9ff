/** A film is stored as one contact sheet, filled row by row. Stored films rely on this layout. */
export function filmGrid(frameCount: number) {
  const columns = Math.ceil(Math.sqrt(frameCount));
  return { columns, rows: Math.ceil(frameCount / columns) };
}

export function filmCell(index: number, frameCount: number) {
  const { columns } = filmGrid(frameCount);
  return { column: index % columns, row: Math.floor(index / columns) };
}
