import { callApi, createAccount, createChild, createMember } from './api';

/** Names of the maximum length, 40 characters. */
export const LONG_CHILD_NAME = 'Maximiliana Wilhelmina Featherstonehaugh';
export const LONG_DISPLAY_NAME = 'Great-aunt Alexandrina Montgomery-Smythe';

export const createParentWithChild = async (childFields) => {
  const parent = await createAccount();
  return { parent, child: await createChild(parent, childFields) };
};

/** Returns Mum, her child Mia, and Grandma, who follows Mia as family. */
export const createFamily = async (childFields) => {
  const { parent, child } = await createParentWithChild(childFields);
  return { parent, child, member: await createMember(parent, child) };
};

export const setCanAdd = async ({ parent, child, member }, canAdd) => {
  const { membership_id } = await callApi(member, 'GET', `/children/${child.id}`);
  await callApi(parent, 'PATCH', `/memberships/${membership_id}`, { can_add: canAdd });
};
