/** Each value of a memory's `visibility`, with the membership roles that can see it. */
export const VISIBILITIES = {
  parents: { label: 'Parents only', icon: 'lock', roles: ['parent'] },
  family: { label: 'Family', icon: 'account-group', roles: ['parent', 'family'] },
  friends: { label: 'Friends', icon: 'account-heart', roles: ['parent', 'friend'] },
  all: { label: 'Family and Friends', icon: 'home-heart', roles: ['parent', 'family', 'friend'] },
};

export const DEFAULT_VISIBILITY = 'family';

/** The only visibility with which a follower can create a memory. */
export const FOLLOWER_VISIBILITY = 'all';
