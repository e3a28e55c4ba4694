import { screen } from '@testing-library/react-native';

import RecordAnswerScreen from '../../src/screens/recordBook/RecordAnswerScreen';
import { useAnswerDraftStore } from '../../src/stores/answerDraftStore';
import { fillField } from './interactions';
import { mockRecordBook, RECORD_ANSWERS_PATH } from './mockRoutes';
import { renderScreen } from './renderScreen';

export const buildAnswerPath = (revision, subpath = '') =>
  `${RECORD_ANSWERS_PATH}/arrival-name${subpath}?expected_revision=${revision}`;

export const renderAnswerScreen = async ({ answer, ...options } = {}) => {
  mockRecordBook(answer ? [answer] : []);
  const params = { childId: 'child-1', questionId: 'arrival-name' };
  const result = await renderScreen(RecordAnswerScreen, { params, ...options });
  await screen.findByText('How did you get your name?');
  return result;
};

export const typeAnswer = (text) => fillField('Your answer', text);

export const getDrafts = () => useAnswerDraftStore.getState().drafts;
