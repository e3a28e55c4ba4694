import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Backdrop, Dandelion, Heart, Panel, Stroke, Transform, useArtColors } from './shapes';

const Figure = ({ color, ...transform }) => {
  const art = useArtColors();
  return (
    <Transform {...transform}>
      <Path d="M-30-8V-26A30 30 0 0 1 30-26V-8A8 8 0 0 1 22 0H-22A8 8 0 0 1-30-8Z" fill={color} />
      <Circle cy={-78} r={19} fill={color} />
      <Stroke d="M-7-81h.1M7-81h.1" color={art.card} width={4.5} />
      <Stroke d="M-5-72Q0-68 5-72" color={art.card} width={2.5} />
    </Transform>
  );
};

const Balloon = ({ color, ...transform }) => {
  const art = useArtColors();
  return (
    <Transform {...transform}>
      <Ellipse rx={24} ry={29} fill={color} />
      <Path d="M0 26L5 34H-5Z" fill={color} />
      <Stroke d="M-14-8Q-13-17-6-20" color={art.card} />
    </Transform>
  );
};

export const FamilyScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.roseTint} />
      <Figure x={118} y={148} color={art.lilac} />
      <Figure x={194} y={148} color={art.mint} />
      <Figure x={156} y={154} scale={0.72} color={art.coral} />
      <Heart x={156} y={44} scale={1.3} color={art.berry} />
    </>
  );
};

export const FollowingScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.skyTint} />
      <Stroke
        d="M124 110Q134 138 156 162M156 78Q150 120 156 162M190 112Q180 140 156 162"
        color={art.rose}
        width={1.5}
      />
      <Balloon x={114} y={80} angle={-18} color={art.lilac} />
      <Balloon x={200} y={82} angle={18} color={art.honey} />
      <Heart x={156} y={54} scale={3.2} color={art.berry} />
      <Stroke d="M132 44Q132 35 140 33" color={art.card} />
    </>
  );
};

export const InviteScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.roseTint} />
      <Transform x={156} y={112} angle={-5}>
        <Path d="M-64-28L0-78L64-28V30H-64Z" fill={art.rose} />
        <Panel y={-34} width={100} height={96} radius={8}>
          <Dandelion y={-14} scale={0.85} />
        </Panel>
        <Path d="M-64-28L0 12L64-28V32A10 10 0 0 1 54 42H-54A10 10 0 0 1-64 32Z" fill={art.coral} />
        <Circle cy={12} r={13} fill={art.card} />
        <Heart y={12} scale={0.7} color={art.berry} />
      </Transform>
    </>
  );
};

export const InboxScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.lilacTint} />
      <Transform x={150} y={94} angle={-8}>
        <Circle cy={44} r={13} fill={art.coral} />
        <Circle cy={-54} r={8} fill={art.coral} />
        <Path
          d="M-40-10A40 40 0 0 1 40-10Q40 16 51 28A7 7 0 0 1 46 40H-46A7 7 0 0 1-51 28Q-40 16-40-10Z"
          fill={art.honey}
        />
        <Stroke d="M-23-4Q-16 3-9-4M9-4Q16 3 23-4M-4 14Q0 17 4 14" color={art.card} width={3.5} />
      </Transform>
      <Stroke d="M194 54h10l-10 12h10M211 32h14l-14 16h14" color={art.lilac} />
    </>
  );
};

export const TextMessageScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.mintTint} />
      <Panel x={132} y={92} width={76} height={132} radius={15} angle={-8} color={art.lilac}>
        <Rect x={-31} y={-59} width={62} height={118} rx={9} fill={art.card} />
        <Stroke d="M-8-52H8" color={art.lilac} width={4} />
        <Dandelion y={4} scale={0.75} />
      </Panel>
      <Panel x={198} y={54} width={84} height={40} radius={20} color={art.coral}>
        <Path d="M-32 14L-36 30L-14 18Z" fill={art.coral} />
        <Stroke d="M-25 0h.1M-15 0h.1M-5 0h.1M5 0h.1M15 0h.1M25 0h.1" color={art.card} width={7} />
      </Panel>
    </>
  );
};
