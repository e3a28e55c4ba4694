export const buildUser = (overrides) => ({
  id: 'user-1',
  display_name: 'Mum',
  email: 'mum@example.com',
  email_confirmed: true,
  has_password: true,
  phone: null,
  push_token: null,
  time_zone: 'Europe/London',
  unit_system: 'metric',
  notify_new_memory: true,
  notify_social: true,
  notify_vaccine: true,
  ...overrides,
});

export const buildChild = (overrides) => ({
  id: 'child-1',
  name: 'Mia',
  birth_date: '2024-03-14',
  due_date: null,
  sex: 'girl',
  photo: null,
  created_by: 'user-1',
  role: 'parent',
  can_add: true,
  membership_id: 'membership-1',
  ...overrides,
});
