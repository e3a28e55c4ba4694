export const SHARING_ERROR_MESSAGES = {
  creator_not_removable: 'The parent who started this album can’t be removed.',
  invite_invalid: 'This invite is no longer valid.',
  last_parent: 'Every child needs a parent. Invite a co-parent first, or delete the child.',
};
