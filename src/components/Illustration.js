import Svg from 'react-native-svg';

import { GrowthScene, ScrapbookScene, VaccinationsScene } from './illustrations/babyBookScenes';
import {
  FamilyScene,
  FollowingScene,
  InboxScene,
  InviteScene,
  TextMessageScene,
} from './illustrations/familyScenes';
import {
  AlbumsScene,
  CalendarScene,
  ExportScene,
  ImportScene,
  MemoriesScene,
  SearchScene,
  TrashScene,
  UploadsScene,
} from './illustrations/memoryScenes';
import {
  ErrorScene,
  OfflineScene,
  PermissionScene,
  UnavailableScene,
} from './illustrations/statusScenes';

const SCENE_WIDTH = 310;
const SCENE_HEIGHT = 180;

export const SCENES = {
  albums: AlbumsScene,
  calendar: CalendarScene,
  error: ErrorScene,
  export: ExportScene,
  family: FamilyScene,
  following: FollowingScene,
  growth: GrowthScene,
  import: ImportScene,
  inbox: InboxScene,
  invite: InviteScene,
  memories: MemoriesScene,
  offline: OfflineScene,
  permission: PermissionScene,
  scrapbook: ScrapbookScene,
  search: SearchScene,
  textMessage: TextMessageScene,
  trash: TrashScene,
  unavailable: UnavailableScene,
  uploads: UploadsScene,
  vaccinations: VaccinationsScene,
};

/** A decorative scene. `name` is a key of `SCENES`. */
const Illustration = ({ name, width = SCENE_WIDTH }) => {
  const Scene = SCENES[name];

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
    >
      <Scene />
    </Svg>
  );
};

export default Illustration;
