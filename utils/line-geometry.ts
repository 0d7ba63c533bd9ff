export type Size = { width: number; height: number };

/** How wide the picture is drawn when it is centred in the view and fills it, or fits inside it. */
export function drawnWidth(picture: Size, view: Size, fit: 'cover' | 'contain') {
  const choose = fit === 'cover' ? Math.max : Math.min;
  return picture.width * choose(view.width / picture.width, view.height / picture.height);
}

export function lineToViewX(lineX: number, pictureWidth: number, viewWidth: number) {
  return viewWidth / 2 + (lineX - 0.5) * pictureWidth;
}

export function viewXToLine(viewX: number, pictureWidth: number, viewWidth: number) {
  const visibleX = Math.min(viewWidth, Math.max(0, viewX));
  return Math.min(1, Math.max(0, 0.5 + (visibleX - viewWidth / 2) / pictureWidth));
}
