import { Circle, Rect } from 'react-native-svg';

import {
  Backdrop,
  Cloud,
  Heart,
  InstantPhoto,
  Moon,
  Panel,
  Seed,
  Sparkle,
  Stroke,
  useArtColors,
} from './shapes';

export const OfflineScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.lilacTint} />
      <Moon x={204} y={54} scale={1.3} color={art.honey} />
      <Cloud x={152} y={108} scale={1.2} color={art.shadow} />
      <Cloud x={152} y={104} scale={1.2} color={art.card} />
      <Stroke
        d="M124 102Q132 110 140 102M162 102Q170 110 178 102M147 120H155"
        color={art.lilac}
        width={4}
      />
    </>
  );
};

export const ErrorScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.honeyTint} />
      <Panel x={122} y={126} width={52} height={52} color={art.lilac}>
        <Moon scale={0.7} color={art.card} />
      </Panel>
      <Panel x={132} y={68} width={52} height={52} angle={10} color={art.mint}>
        <Sparkle scale={1.9} color={art.card} />
      </Panel>
      <Panel x={196} y={116} width={52} height={52} angle={32} color={art.coral}>
        <Heart scale={1.3} color={art.card} />
      </Panel>
      <Stroke d="M170 44Q198 48 204 74" color={art.rose} dotted />
    </>
  );
};

export const UnavailableScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.lilacTint} />
      <InstantPhoto x={144} y={92} angle={-7} scale={0.86} tint={art.skyTint}>
        <Stroke d="M-12-4Q-10 20-17 40" color={art.leaf} width={3.5} />
        <Seed x={-12} y={-4} angle={-50} color={art.lilac} />
        <Circle cx={-12} cy={-4} r={6} fill={art.berry} />
      </InstantPhoto>
      <Seed x={150} y={76} angle={44} scale={0.86} color={art.coral} />
      <Seed x={186} y={74} angle={66} scale={0.86} color={art.lilac} />
      <Seed x={202} y={48} angle={40} scale={0.86} color={art.coral} />
    </>
  );
};

export const PermissionScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.skyTint} />
      <Rect
        x={130}
        y={32}
        width={52}
        height={80}
        rx={26}
        fill="none"
        stroke={art.lilac}
        strokeWidth={12}
      />
      <Panel x={156} y={112} width={98} height={78} radius={18} color={art.honey}>
        <Heart y={-6} scale={1.5} color={art.card} />
        <Stroke d="M0 2V18" color={art.card} width={7} />
      </Panel>
    </>
  );
};
