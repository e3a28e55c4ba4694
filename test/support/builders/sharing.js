export const buildMembership = (overrides) => ({
  id: 'membership-1',
  child_id: 'child-1',
  user_id: 'user-1',
  display_name: 'Mum',
  role: 'parent',
  can_add: true,
  ...overrides,
});

export const buildCoParent = (overrides) =>
  buildMembership({ id: 'membership-2', user_id: 'user-2', display_name: 'Dad', ...overrides });

export const buildFollower = (overrides) =>
  buildMembership({
    id: 'membership-3',
    user_id: 'user-3',
    display_name: 'Grandma',
    role: 'family',
    can_add: false,
    ...overrides,
  });

export const buildInvite = (overrides) => ({
  code: 'K7M29QX0',
  url: 'https://dandle.test/invite/K7M29QX0',
  role: 'family',
  expires_at: new Date(2025, 2, 29, 12).toISOString(),
  ...overrides,
});

export const buildInvitePreview = (overrides) => ({
  child_name: 'Leo',
  inviter_display_name: 'Sam',
  role: 'family',
  ...overrides,
});

export const buildNotification = (overrides) => ({
  id: 'notification-1',
  kind: 'new_memory',
  child_id: 'child-1',
  child_name: 'Mia',
  actor_name: 'Dad',
  comment_body: null,
  memory_count: 1,
  memories: [{ id: 'memory-1', type: 'note', cover_media: null }],
  created_at: '2025-03-22T10:00:00Z',
  read_at: null,
  ...overrides,
});
