export const HEART_PATH =
  'M0 9C-3 6.5-10 2-10-3.5A5.4 5.4 0 0 1 0-6A5.4 5.4 0 0 1 10-3.5C10 2 3 6.5 0 9Z';

export const LOGO_VIEW_BOX = '-39 -31 78 78';

// The seed at 58 degrees is missing: it has left as the heart.
const CORAL_SEED_ANGLES = [-116, -58, 0, 116];
const LILAC_SEED_ANGLES = [-145, -87, -29, 29, 87, 145];

const buildLine = (d, stroke, strokeWidth) => ({ d, fill: 'none', stroke, strokeWidth });

const buildDisc = (y, radius, fill) => ({
  d: `M${-radius} ${y}A${radius} ${radius} 0 0 0 ${radius} ${y}A${radius} ${radius} 0 0 0 ${-radius} ${y}Z`,
  fill,
});

/** Returns the SVG paths of one seed, whose stalk starts at the origin. */
export const buildSeedPaths = (art, color) => [
  buildLine('M0 0V-20', art.rose, 1.5),
  buildDisc(-24, 4.3, color),
];

const buildSeedRing = (art, angles, color) =>
  angles.flatMap((angle) =>
    buildSeedPaths(art, color).map((path) => ({ ...path, transform: `rotate(${angle})` })),
  );

/** Returns the SVG paths of the logo, in the theme's `art` colours, around its seed head. */
export const buildLogoPaths = (art) => [
  buildLine('M0 0Q2 24-5 43', art.leaf, 3),
  ...buildSeedRing(art, CORAL_SEED_ANGLES, art.coral),
  ...buildSeedRing(art, LILAC_SEED_ANGLES, art.lilac),
  buildDisc(0, 5.2, art.berry),
  { d: HEART_PATH, fill: art.berry, transform: 'translate(29 -22) rotate(24) scale(0.58)' },
];

const serializePath = ({ d, fill, stroke = 'none', strokeWidth = 0, transform = '' }) =>
  `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}"/>`;

/** Returns the logo as SVG markup, for an HTML document. */
export const buildLogoSvg = (art) =>
  `<svg viewBox="${LOGO_VIEW_BOX}" stroke-linecap="round">${buildLogoPaths(art).map(serializePath).join('')}</svg>`;
