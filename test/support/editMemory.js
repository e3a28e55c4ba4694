import EditMemoryScreen from '../../src/screens/memoryForm/EditMemoryScreen';
import { apiMock } from './apiMock';
import { buildMediaItem, buildMemory } from './builders/memories';
import { buildPickedPhoto } from './fakes/media';
import { pickFromLibrary, pressButton } from './interactions';
import { renderScreen } from './renderScreen';

export const MEMORY_PATH = '/memories/memory-1';

export const renderEditScreen = ({ itemCount = 1, children, ...overrides } = {}) => {
  const media = Array.from({ length: itemCount }, (_, index) =>
    buildMediaItem({ id: `media-${index + 1}` }),
  );
  const memory = buildMemory({
    id: 'memory-1',
    type: 'photo',
    visibility: 'family',
    can_edit: true,
    media,
    ...overrides,
  });
  apiMock.onGet(MEMORY_PATH).reply(200, memory);
  apiMock.onPatch(MEMORY_PATH).reply(({ data }) => [200, { ...memory, ...JSON.parse(data) }]);
  apiMock.onDelete().reply(204);
  return renderScreen(EditMemoryScreen, { params: { memoryId: memory.id }, children });
};

export const addPhoto = async (device) => {
  await pressButton('Add more');
  await pickFromLibrary(device, [buildPickedPhoto()]);
};

/** Returns the requests that change something, in the order in which they were sent. */
export const listWriteRequests = () =>
  apiMock.history
    .filter(({ method }) => method !== 'get')
    .map(({ method, url, data }) => ({ method, url, body: data && JSON.parse(data) }));
