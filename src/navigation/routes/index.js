import { accountRoutes } from './accountRoutes';
import { healthRoutes } from './healthRoutes';
import { memoryRoutes } from './memoryRoutes';
import { recordBookRoutes } from './recordBookRoutes';
import { sharingRoutes } from './sharingRoutes';
import { uploadRoutes } from './uploadRoutes';

const { Home, Albums, BabyBook, Family, ...otherRoutes } = {
  ...accountRoutes,
  ...healthRoutes,
  ...memoryRoutes,
  ...recordBookRoutes,
  ...sharingRoutes,
  ...uploadRoutes,
};

/** The screens of the stack above the tabs, by route name. */
export const stackRoutes = otherRoutes;

/** Following and Settings are stack screens too, for a user who has no such tab. */
export const tabRoutes = {
  Home,
  Albums,
  BabyBook,
  Family,
  FollowingTab: otherRoutes.Following,
  Settings: otherRoutes.Settings,
};
