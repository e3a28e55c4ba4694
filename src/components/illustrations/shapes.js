import { useTheme } from 'react-native-paper';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { buildLogoPaths, buildSeedPaths, HEART_PATH } from '../../constants/logo';

// Each shape is drawn around its own origin, and `Transform` positions it in a scene.

export const useArtColors = () => useTheme().art;

export const Transform = ({ x = 0, y = 0, angle = 0, scale = 1, children }) => (
  <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>
);

export const Stroke = ({ d, color, width = 3, dotted = false }) => (
  <Path
    d={d}
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    strokeDasharray={dotted ? [0.1, width * 2.6] : undefined}
  />
);

export const Heart = ({ color, ...transform }) => (
  <Transform {...transform}>
    <Path fill={color} d={HEART_PATH} />
  </Transform>
);

export const Sparkle = ({ color, ...transform }) => (
  <Transform {...transform}>
    <Path fill={color} d="M0-8Q1.2-1.2 8 0Q1.2 1.2 0 8Q-1.2 1.2-8 0Q-1.2-1.2 0-8Z" />
  </Transform>
);

export const Moon = ({ color, ...transform }) => (
  <Transform {...transform}>
    <Path fill={color} d="M-5-19A19.5 19.5 0 1 0 19 5A17.5 17.5 0 0 1-5-19Z" />
  </Transform>
);

export const Cloud = ({ color, ...transform }) => (
  <Transform {...transform}>
    <Path fill={color} d="M-36 30A23 23 0 0 1-36-16A33 33 0 0 1 28-20A25.5 25.5 0 1 1 36 30Z" />
  </Transform>
);

const PathGroup = ({ paths, ...transform }) => (
  <Transform {...transform}>
    {paths.map((path, index) => (
      <Path key={index} strokeLinecap="round" {...path} />
    ))}
  </Transform>
);

/** One dandelion seed, drifting. */
export const Seed = ({ color, ...transform }) => (
  <PathGroup paths={buildSeedPaths(useArtColors(), color)} {...transform} />
);

/** The logo, about 76 units high, with its origin at the centre of the seed head. */
export const Dandelion = (transform) => (
  <PathGroup paths={buildLogoPaths(useArtColors())} {...transform} />
);

/** A rounded rectangle with a soft shadow, centred on its origin. */
export const Panel = ({ width, height, radius = 10, color, children, ...transform }) => {
  const art = useArtColors();
  const frame = { x: -width / 2, width, height, rx: radius };
  return (
    <Transform {...transform}>
      <Rect
        {...frame}
        y={3 - height / 2}
        fill={art.shadow}
        stroke={art.shadow}
        strokeOpacity={0.5}
        strokeWidth={4}
      />
      <Rect {...frame} y={-height / 2} fill={color ?? art.card} />
      {children}
    </Transform>
  );
};

/** An instant photo, 116 by 140. Its picture is centred 8 units above the origin. */
export const InstantPhoto = ({ tint, children, ...transform }) => (
  <Panel width={116} height={140} radius={6} {...transform}>
    <Rect x={-50} y={-62} width={100} height={108} rx={3} fill={tint} />
    {children}
  </Panel>
);

/** An `InstantPhoto` of hills under the sun. */
export const LandscapePhoto = (transform) => {
  const art = useArtColors();
  return (
    <InstantPhoto tint={art.skyTint} {...transform}>
      <Circle cx={22} cy={-32} r={13} fill={art.honey} />
      <Path d="M-50 46V22Q-24-18 6 22Q28-2 50 24V46Z" fill={art.mint} />
    </InstantPhoto>
  );
};

/** The tinted shape and confetti behind the subject of a 310 by 180 scene. */
export const Backdrop = ({ tint }) => {
  const art = useArtColors();
  return (
    <>
      <Path
        d="M62 102C54 52 98 10 152 8C214 6 256 44 252 98C248 150 206 174 152 173C104 172 68 146 62 102Z"
        fill={tint}
      />
      <Circle cx={40} cy={124} r={3} fill={art.mint} />
      <Circle cx={272} cy={58} r={3} fill={art.sky} />
      <Sparkle x={52} y={44} color={art.honey} />
      <Sparkle x={262} y={146} scale={0.7} color={art.lilac} />
      <Seed x={30} y={96} angle={-24} scale={0.8} color={art.lilac} />
      <Seed x={274} y={116} angle={28} scale={0.8} color={art.coral} />
    </>
  );
};
