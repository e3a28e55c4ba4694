export const haptics = {
  playLightImpact: async () => {},
  playSuccess: async () => {},
};
