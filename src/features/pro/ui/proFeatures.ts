export const PRO_FEATURES = {
  discoveries: {
    title: 'Discoveries',
    icon: 'compass',
    tone: 'accent',
    pitch: 'Follow the arrow to parks, trails and landmarks.',
  },
  badges: {
    title: 'Badges',
    icon: 'medal',
    tone: 'earned',
    pitch: 'Awards for milestones. Past walks count.',
  },
  spots: {
    title: 'Spots',
    icon: 'pin',
    tone: 'danger',
    pitch: 'Pin your own places, with a photo.',
  },
  recaps: {
    title: 'Recaps',
    icon: 'video',
    tone: 'info',
    pitch: 'A month or a year as a poster or video.',
  },
  'on-this-day': {
    title: 'On this day',
    icon: 'calendar',
    tone: 'earned',
    pitch: 'Where you walked a year ago today.',
  },
} as const;

/** Also the address of its screen. */
export type ProFeature = keyof typeof PRO_FEATURES;
