import { Path, Rect } from 'react-native-svg';

import { Backdrop, Dandelion, Heart, LandscapePhoto, Panel, Stroke, useArtColors } from './shapes';

export const ScrapbookScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.roseTint} />
      <Panel x={156} y={96} width={176} height={112} angle={-3} color={art.lilac}>
        <Path d="M-80-54Q-36-68 0-52Q36-68 80-54V46Q36 34 0 49Q-36 34-80 46Z" fill={art.card} />
        <Stroke d="M0-50V46" color={art.line} width={2} />
        <LandscapePhoto x={-40} y={-8} angle={-6} scale={0.46} />
        <Rect x={-56} y={-46} width={26} height={10} rx={2} fill={art.coral} opacity={0.8} />
        <Stroke d="M18-34H62M18-20H62M18-6H46" color={art.line} width={5} />
        <Heart x={42} y={18} angle={10} color={art.berry} />
      </Panel>
    </>
  );
};

export const GrowthScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.mintTint} />
      <Panel x={108} y={88} width={30} height={124} radius={7} color={art.honey}>
        <Stroke d="M-2-46H13M5-31H13M-2-16H13M5-1H13M-2 14H13M5 29H13M-2 44H13" color={art.card} />
      </Panel>
      <Dandelion x={182} y={64} scale={1.3} />
      <Path d="M150 120H204L199 144A8 8 0 0 1 191 151H163A8 8 0 0 1 155 144Z" fill={art.coral} />
      <Panel x={177} y={119} width={64} height={12} radius={6} />
    </>
  );
};

export const VaccinationsScene = () => {
  const art = useArtColors();
  return (
    <>
      <Backdrop tint={art.skyTint} />
      <Panel x={156} y={90} width={150} height={48} radius={24} angle={38} color={art.lilac} />
      <Panel x={156} y={90} width={150} height={48} radius={24} angle={-32} color={art.coral}>
        <Rect x={-24} y={-18} width={48} height={36} rx={8} fill={art.card} />
        <Stroke
          d="M-54-7h.1M-54 7h.1M-40-7h.1M-40 7h.1M54-7h.1M54 7h.1M40-7h.1M40 7h.1"
          color={art.card}
          width={4.5}
        />
      </Panel>
      <Heart x={156} y={90} angle={-12} scale={1.15} color={art.berry} />
    </>
  );
};
