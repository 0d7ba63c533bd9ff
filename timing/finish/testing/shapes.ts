export type Shape = 'runner' | 'shadow' | 'block' | 'arm';
export type Colour = [light: number, blue: number, red: number];

/** A thick line. Without a colour it shades the ground. */
export type Part = {
  from: number[];
  to: number[];
  radius: number;
  colour?: Colour;
  isSquare?: true;
};

const SKIN: Colour = [165, 112, 148];
const VEST: Colour = [75, 190, 110];
const SHORTS: Colour = [30, 128, 128];
const CHEST_RADIUS = 0.07;

const reach = ([x, y]: number[], angle: number, length: number) => [
  x + length * Math.sin(angle),
  y + length * Math.cos(angle),
];

function personParts(seconds: number, speed: number, lean: number): Part[] {
  const isWalking = speed < 1.2;
  const swing =
    Math.sin(2 * Math.PI * seconds * (isWalking ? 0.9 : 2.2)) * (isWalking ? 0.35 : 0.9);
  const chest = [-CHEST_RADIUS, 0.22];
  const hips = reach(chest, -lean, 0.27);
  const head = reach(chest, -lean, -0.165);
  const limbs = [swing, -swing].flatMap((angle) => {
    const elbow = reach(chest, angle, 0.17);
    const knee = reach(hips, -angle, 0.24);
    return [
      { from: chest, to: elbow, radius: 0.025, colour: SKIN },
      {
        from: elbow,
        to: reach(elbow, angle + (isWalking ? 0.3 : 1.5), 0.16),
        radius: 0.02,
        colour: SKIN,
      },
      { from: hips, to: knee, radius: 0.045, colour: SHORTS },
      {
        from: knee,
        to: reach(knee, -angle - (isWalking ? 0.2 : 0.7), 0.24),
        radius: 0.03,
        colour: SKIN,
      },
    ];
  });
  return [
    { from: head, to: chest, radius: 0.025, colour: SKIN },
    { from: head, to: head, radius: 0.055, colour: SKIN },
    { from: chest, to: hips, radius: CHEST_RADIUS, colour: VEST },
    ...limbs,
  ];
}

/** In body heights, facing right, with the front of the chest at x = 0 and the head near y = 0. */
export function bodyParts(shape: Shape, seconds: number, speed: number, lean: number): Part[] {
  switch (shape) {
    case 'runner':
      return personParts(seconds, speed, lean);
    case 'shadow':
      return personParts(seconds, speed, lean).map((part) => ({ ...part, colour: undefined }));
    case 'block':
      return [
        { from: [-0.15, 0.15], to: [-0.15, 0.85], radius: 0.15, colour: SHORTS, isSquare: true },
      ];
    case 'arm':
      return [{ from: [-2, 0.3], to: [0, 0.25], radius: 0.06, colour: SKIN }];
  }
}
