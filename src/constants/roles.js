/** How each membership role is named and explained. */
export const ROLES = {
  family: {
    label: 'Family',
    description: 'Sees what you share with Family',
    inviteeDescription: 'You’ll see the memories shared with family, and can like and comment.',
    icon: 'account-group',
    tone: 'accent',
  },
  friend: {
    label: 'Friend',
    description: 'Sees what you share with Friends',
    inviteeDescription: 'You’ll see the memories shared with friends, and can like and comment.',
    icon: 'account-heart',
    tone: 'success',
  },
  parent: {
    label: 'Co-parent',
    description: 'Sees and manages everything',
    inviteeDescription: 'You’ll keep the album and the baby book together, with equal rights.',
    icon: 'human-male-child',
    tone: 'note',
  },
};
