import { useMutation, useQueries, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { createAlbum, deleteAlbum, listAlbums, updateAlbum } from '../services/albumService';
import { childKeys } from './useChildren';
import { memoryKeys } from './useMemories';

export const albumKeys = {
  list: (childId) => [...childKeys.detail(childId), 'albums'],
};

const getAlbumsQueryOptions = (childId) => ({
  queryKey: albumKeys.list(childId),
  queryFn: () => listAlbums(childId),
  enabled: Boolean(childId),
  meta: { persist: true },
});

export const useAlbumsQuery = (childId) => useQuery(getAlbumsQueryOptions(childId));

/** Returns the loaded albums of several children in one array. */
export const useAlbumsOfChildren = (childIds) =>
  useQueries({ queries: childIds.map(getAlbumsQueryOptions) }).flatMap(({ data }) => data ?? []);

const useAlbumMutation = (childId, mutationFn, updateAlbums) =>
  useMutation({
    mutationFn,
    onSuccess: (result) => {
      const queryKey = albumKeys.list(childId);
      queryClient.setQueryData(queryKey, (albums = []) => updateAlbums(albums, result));
      queryClient.invalidateQueries({ queryKey });
      // A memory's detail includes album_title.
      queryClient.invalidateQueries({ queryKey: memoryKeys.details });
    },
  });

export const useCreateAlbumMutation = (childId) =>
  useAlbumMutation(
    childId,
    ({ title }) => createAlbum(childId, title),
    (albums, createdAlbum) => [createdAlbum, ...albums.filter(({ id }) => id !== createdAlbum.id)],
  );

export const useUpdateAlbumMutation = (childId, albumId) =>
  useAlbumMutation(
    childId,
    (changes) => updateAlbum(albumId, changes),
    (albums, updatedAlbum) => albums.map((album) => (album.id === albumId ? updatedAlbum : album)),
  );

export const useDeleteAlbumMutation = (childId, albumId) =>
  useAlbumMutation(
    childId,
    () => deleteAlbum(albumId),
    (albums) => albums.filter((album) => album.id !== albumId),
  );
