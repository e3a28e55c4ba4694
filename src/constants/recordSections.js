const SECTION_STYLES = {
  Pregnancy: { icon: 'heart-pulse', tone: 'note' },
  Arrival: { icon: 'cradle', tone: 'accent' },
  Sitting: { icon: 'teddy-bear', tone: 'primary' },
  Crawling: { icon: 'baby', tone: 'success' },
  Standing: { icon: 'human-handsup', tone: 'warning' },
  Walking: { icon: 'shoe-print', tone: 'primary' },
  'First Words': { icon: 'chat-processing', tone: 'note' },
  'First Tooth': { icon: 'tooth', tone: 'accent' },
  'First Food': { icon: 'food-apple', tone: 'success' },
  'Starting School': { icon: 'bag-personal', tone: 'warning' },
};

// The server owns the template, so it can be newer than this app.
const DEFAULT_SECTION_STYLE = { icon: 'star', tone: 'note' };

export const getSectionStyle = (sectionName) =>
  SECTION_STYLES[sectionName] ?? DEFAULT_SECTION_STYLE;
