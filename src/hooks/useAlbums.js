import { useMutation, useQueries, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { createAlbum, deleteAlbum, listAlbums, updateAlbum } from '../services/albumService';
import { childKeys } from './useChildren';
import { useCreateMutation } from './useCreateMutation';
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

const updateCachedAlbums = (childId, updateAlbums) => {
  const queryKey = albumKeys.list(childId);
  queryClient.setQueryData(queryKey, (albums = []) => updateAlbums(albums));
  queryClient.invalidateQueries({ queryKey });
  // A memory's detail includes album_title.
  queryClient.invalidateQueries({ queryKey: memoryKeys.details });
};

const omitAlbum = (albums, albumId) => albums.filter(({ id }) => id !== albumId);

export const useCreateAlbumMutation = (childId) =>
  useCreateMutation({
    createRow: (id, fields) => createAlbum(childId, { id, ...fields }),
    onSuccess: (album) =>
      updateCachedAlbums(childId, (albums) => [album, ...omitAlbum(albums, album.id)]),
  });

export const useUpdateAlbumMutation = (childId, albumId) =>
  useMutation({
    mutationFn: (changes) => updateAlbum(albumId, changes),
    onSuccess: (updatedAlbum) =>
      updateCachedAlbums(childId, (albums) =>
        albums.map((album) => (album.id === albumId ? updatedAlbum : album)),
      ),
  });

export const useDeleteAlbumMutation = (childId, albumId) =>
  useMutation({
    mutationFn: () => deleteAlbum(albumId),
    onSuccess: () => updateCachedAlbums(childId, (albums) => omitAlbum(albums, albumId)),
  });
