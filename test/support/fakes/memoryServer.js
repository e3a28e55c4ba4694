import { apiMock } from '../apiMock';

const getMemoryId = (url) => /\/memories\/([^/]+)/.exec(url)[1];

const updateUploadState = (memory) => {
  if (memory.media.length >= memory.media_count && memory.upload_state !== 'ready') {
    memory.upload_state = 'ready';
    memory.firstVisibility = memory.visibility;
    memory.firstChildId = memory.child_id;
    memory.type = memory.media.length === 0 ? 'note' : memory.type;
  }
};

/**
 * Answers the upload routes as the API does, through `apiMock` and `device.uploader`.
 * A stored item's `content` is the uri that its file was picked from. A memory's
 * `firstVisibility` and `firstChildId` are those with which it became ready.
 *
 * Replace `intercept(request, respond)` to fail a request before or after it is committed.
 * `request.name` is 'create', 'update', 'get', 'upload', 'delete' or 'lookup';
 * a response is `[status, body]`.
 */
export const startFakeMemoryServer = (device) => {
  const memories = new Map();
  const server = { memories, intercept: async (request, respond) => respond() };

  const createMemory = (body) => {
    const memory = memories.get(body.id) ?? { ...body, upload_state: 'pending', media: [] };
    memory.media_count = Math.min(memory.media_count, body.media_count);
    updateUploadState(memory);
    memories.set(memory.id, memory);
    return [201, memory];
  };

  const updateMemory = (memory, { expected_story: expectedStory, ...changes }) => {
    if (expectedStory !== undefined && !['', expectedStory, changes.story].includes(memory.story)) {
      return [409, { code: 'story_changed', current_memory: memory }];
    }
    updateUploadState(Object.assign(memory, changes));
    return [200, memory];
  };

  const addItem = (memory, item) => {
    if (!memory.media.some(({ id }) => id === item.id)) {
      memory.media.push(item);
    }
    updateUploadState(memory);
    return [201, item];
  };

  const deleteItem = (memory, mediaId) => {
    const remainingMedia = memory.media.filter(({ id }) => id !== mediaId);
    if (remainingMedia.length === 0 && memory.story === '') {
      return [409, { code: 'last_media_item' }];
    }
    memory.media = remainingMedia;
    return [204];
  };

  const listPublishedMedia = (mediaIds) =>
    [...memories.values()]
      .filter((memory) => memory.upload_state === 'ready')
      .flatMap(({ media, child_id }) => media.map(({ id }) => ({ id, child_id })))
      .filter(({ id }) => mediaIds.includes(id));

  apiMock.onPost('/media-lookups').reply(({ data }) => {
    const items = listPublishedMedia(JSON.parse(data).media_ids);
    return server.intercept({ name: 'lookup' }, () => [200, { items }]);
  });
  apiMock.onPost('/memories').reply(({ data }) => {
    const body = JSON.parse(data);
    return server.intercept({ name: 'create', body }, () => createMemory(body));
  });
  apiMock.onPatch(/^\/memories\//).reply(({ url, data }) => {
    const body = JSON.parse(data);
    return server.intercept({ name: 'update', body }, () =>
      updateMemory(memories.get(getMemoryId(url)), body),
    );
  });
  apiMock
    .onGet(/^\/memories\/[^/]+$/)
    .reply(({ url }) =>
      server.intercept({ name: 'get' }, () => [200, memories.get(getMemoryId(url))]),
    );
  apiMock
    .onDelete(/\/media\//)
    .reply(({ url }) =>
      server.intercept({ name: 'delete' }, () =>
        deleteItem(memories.get(getMemoryId(url)), url.split('/').pop()),
      ),
    );
  device.uploader.sendFile.mockImplementation(async ({ url, uri, fields }) => {
    const item = {
      id: fields.id,
      position: Number(fields.position),
      content: device.files.readContent(uri),
    };
    const [status, body] = await server.intercept({ name: 'upload', ...item }, () =>
      addItem(memories.get(getMemoryId(url)), item),
    );
    return { status, body: JSON.stringify(body) };
  });
  device.mediaCompressor.resizeImage.mockImplementation(async (uri) => ({
    uri: device.files.readContent(uri),
  }));
  device.mediaCompressor.compressVideo.mockImplementation(async (uri) =>
    device.files.readContent(uri),
  );

  return server;
};

/** Returns each memory's story, state and item contents in position order. */
export const listServerMemories = (server) =>
  [...server.memories.values()].map(({ story, upload_state, media }) => ({
    story,
    upload_state,
    contents: [...media]
      .sort((first, second) => first.position - second.position)
      .map(({ content }) => content),
  }));
