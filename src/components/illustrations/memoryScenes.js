import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import {
  Backdrop,
  Cloud,
  Dandelion,
  Heart,
  InstantPhoto,
  LandscapePhoto,
  Moon,
  Panel,
  Sparkle,
  Stroke,
  Transform,
  useArtColors,
} from './shapes';

export const MemoriesScene = () => {
  const art = useArtColors();
  return (
    <>
      <InstantPhoto x={76} y={94} angle={-12} tint={art.lilacTint}>
        <Moon x={-8} y={-4} color={art.lilac} />
        <Sparkle x={4} y={-18} color={art.lilac} />
        <Sparkle x={-26} y={-36} scale={0.5} color={art.lilac} />
      </InstantPhoto>
      <InstantPhoto x={234} y={94} angle={12} tint={art.mintTint}>
        <Circle cx={-6} cy={-23} r={7.5} fill={art.mint} />
        <Circle cx={22} cy={-23} r={7.5} fill={art.mint} />
        <Ellipse cx={8} cy={-8} rx={20} ry={18} fill={art.mint} />
        <Ellipse cx={8} cy={-1} rx={8} ry={6.5} fill={art.mintTint} />
        <Ellipse cx={8} cy={-3} rx={3} ry={2.2} fill={art.leaf} />
        <Stroke d="M0-12h.1M16-12h.1" color={art.mintTint} width={4} />
      </InstantPhoto>
      <InstantPhoto x={155} y={77} tint={art.roseTint}>
        <Dandelion y={-14} />
      </InstantPhoto>
    </>
  );
};

export const AlbumsScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.lilacTint} />
      <Panel x={178} y={90} width={96} height={118} angle={11} color={art.coral} />
      <Panel x={146} y={92} width={104} height={126} angle={-6} color={art.lilac}>
        <Stroke d="M-38-54V54" color={art.card} width={2.5} dotted />
        <LandscapePhoto x={7} y={-10} angle={4} scale={0.48} />
        <Stroke d="M-12 42H26" color={art.card} width={6} />
      </Panel>
      <Heart x={182} y={46} angle={16} color={art.berry} />
    </>
  );
};

export const SearchScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.lilacTint} />
      <LandscapePhoto x={124} y={86} angle={-10} scale={0.74} />
      <Stroke d="M204 120L228 148" color={art.coral} width={13} />
      <Circle cx={178} cy={90} r={37} fill={art.card} stroke={art.lilac} strokeWidth={9} />
      <Heart x={178} y={91} scale={1.5} color={art.berry} />
    </>
  );
};

export const CalendarScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.skyTint} />
      <Panel x={156} y={96} width={124} height={112} radius={14} angle={-4}>
        <Path d="M-62-26V-42A14 14 0 0 1-48-56H48A14 14 0 0 1 62-42V-26Z" fill={art.coral} />
        <Stroke d="M-32-64V-46M32-64V-46" color={art.lilac} width={8} />
        <Stroke
          d="M-42-8h4M-15-8h4M12-8h4M38-8h4M-42 14h4M-15 14h4M38 14h4M-42 36h4M-15 36h4M12 36h4"
          color={art.line}
          width={10}
        />
        <Heart x={14} y={14} scale={1.1} color={art.berry} />
      </Panel>
    </>
  );
};

export const UploadsScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.skyTint} />
      <Circle cx={200} cy={60} r={24} fill={art.honey} />
      <Cloud x={154} y={104} scale={1.25} color={art.shadow} />
      <Cloud x={154} y={100} scale={1.25} color={art.card} />
      <Stroke d="M134 99L149 114L178 84" color={art.mint} width={10} />
    </>
  );
};

export const ImportScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.honeyTint} />
      <InstantPhoto x={104} y={104} angle={-16} scale={0.56} tint={art.lilacTint}>
        <Moon x={-6} y={-8} scale={1.3} color={art.lilac} />
      </InstantPhoto>
      <InstantPhoto x={208} y={104} angle={16} scale={0.56} tint={art.roseTint}>
        <Heart x={6} y={-8} scale={2.4} color={art.coral} />
      </InstantPhoto>
      <Panel x={156} y={90} width={78} height={136} radius={15} color={art.lilac}>
        <Stroke d="M-8-58H8M-12 59H12" color={art.card} width={4} />
        <LandscapePhoto scale={0.56} />
      </Panel>
    </>
  );
};

export const TrashScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.mintTint} />
      <Dandelion x={158} y={50} />
      <Path d="M118 96H194L186 148A12 12 0 0 1 174 158H138A12 12 0 0 1 126 148Z" fill={art.lilac} />
      <Stroke d="M139 114L142 142M156 114V142M173 114L170 142" color={art.card} width={4} />
      <Panel x={156} y={94} width={92} height={14} radius={7} />
    </>
  );
};

export const ExportScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.lilacTint} />
      <LandscapePhoto x={132} y={66} angle={-12} scale={0.52} />
      <InstantPhoto x={180} y={64} angle={10} scale={0.52} tint={art.roseTint}>
        <Dandelion y={-16} />
      </InstantPhoto>
      <Transform x={156} y={122}>
        <Panel width={120} height={66} color={art.honey} />
        <Panel y={-28} width={134} height={20} radius={7} color={art.coral} />
        <Rect x={-22} y={-5} width={44} height={26} rx={6} fill={art.card} />
        <Heart y={8} scale={0.8} color={art.berry} />
      </Transform>
    </>
  );
};
