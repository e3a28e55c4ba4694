import { act } from '@testing-library/react-native';

import { useCreateAlbumMutation } from '../../src/hooks/useAlbums';
import { useCreateChildMutation } from '../../src/hooks/useChildren';
import { useCreateGrowthEntryMutation } from '../../src/hooks/useGrowth';
import { useCreateInviteMutation } from '../../src/hooks/useInvites';
import { useCreateDoseMutation } from '../../src/hooks/useVaccinations';
import { apiMock, getRequestBodies } from '../support/apiMock';
import { renderAppHook } from '../support/renderScreen';

describe.each([
  ['/children', useCreateChildMutation, { name: 'Bean' }],
  ['/children/child-1/albums', useCreateAlbumMutation, { title: 'Days out' }],
  ['/children/child-1/growth-entries', useCreateGrowthEntryMutation, { weight_kg: 8.2 }],
  ['/children/child-1/vaccine-doses', useCreateDoseMutation, { name: 'Flu' }],
  ['/invites', useCreateInviteMutation, 'family'],
])('POST %s', (path, useResourceMutation, variables) => {
  /** Returns the id of each request. */
  const mutateTwice = async () => {
    const { result } = await renderAppHook(() => useResourceMutation('child-1'));
    const mutate = () => act(() => Promise.allSettled([result.current.mutateAsync(variables)]));
    await mutate();
    await mutate();
    return getRequestBodies('post', path).map(({ id }) => id);
  };

  test('a retry after a lost response repeats the id', async () => {
    apiMock.onPost(path).timeout();

    const ids = await mutateTwice();

    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  test('the request after a success has a new id', async () => {
    apiMock.onPost(path).reply(201, { id: 'row-1' });

    const ids = await mutateTwice();

    expect(new Set(ids).size).toBe(2);
  });
});
