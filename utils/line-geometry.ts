export type Size = { width: number; height: number };

/** How large the picture is drawn when it is centred in the view and fills it, or fits inside it. */
export function drawnSize(picture: Size, view: Size, fit: 'cover' | 'contain'): Size {
  const choose = fit === 'cover' ? Math.max : Math.min;
  const scale = choose(view.width / picture.width, view.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

export function lineToViewX(lineX: number, pictureWidth: number, viewWidth: number) {
  return viewWidth / 2 + (lineX - 0.5) * pictureWidth;
}
