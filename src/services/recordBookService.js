import { apiClient } from '../api/client';
import { uploadFile } from '../api/uploadFile';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * The answer that a request changes. `baseRevision` is null if the question had no answer.
 * The server refuses the change with the code `answer_changed` if it holds another revision.
 *
 * @typedef {{ childId: string, questionId: string, baseRevision: string | null }} AnswerTarget
 */

const buildAnswerPath = ({ childId, questionId, baseRevision }, subpath = '') =>
  `/children/${childId}/record-answers/${questionId}${subpath}` +
  `?expected_revision=${baseRevision ?? 'none'}`;

/** @returns {Promise<Schemas['RecordQuestion'][]>} */
export const listRecordQuestions = async () => {
  const response = await apiClient.get('/record-questions');
  return response.data.items;
};

/** @returns {Promise<Schemas['RecordAnswerRead'][]>} */
export const listRecordAnswers = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/record-answers`);
  return response.data.items;
};

/**
 * @param {AnswerTarget} target
 * @param {Schemas['RecordAnswerUpdate']} fields
 * @returns {Promise<Schemas['RecordAnswerRead']>}
 */
export const updateRecordAnswer = async (target, fields) => {
  const response = await apiClient.put(buildAnswerPath(target), fields);
  return response.data;
};

/** @param {AnswerTarget} target */
export const deleteRecordAnswer = async (target) => {
  await apiClient.delete(buildAnswerPath(target));
};

/**
 * @param {AnswerTarget} target
 * @returns {Promise<Schemas['RecordAnswerRead']>}
 */
export const uploadRecordPhoto = (device, target, uri) =>
  uploadFile(device, { method: 'PUT', path: buildAnswerPath(target, '/photo'), uri });

/**
 * @param {AnswerTarget} target
 * @returns {Promise<Schemas['RecordAnswerRead']>}
 */
export const deleteRecordPhoto = async (target) => {
  const response = await apiClient.delete(buildAnswerPath(target, '/photo'));
  return response.data;
};
