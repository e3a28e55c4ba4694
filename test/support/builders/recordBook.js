export const RECORD_QUESTIONS = [
  { id: 'pregnancy-news', section: 'Pregnancy', order: 1, prompt: 'How did the news come?' },
  { id: 'arrival-story', section: 'Arrival', order: 2, prompt: 'How did you arrive?' },
  { id: 'arrival-name', section: 'Arrival', order: 3, prompt: 'How did you get your name?' },
];

export const buildRecordPhoto = (id = 'photo-1') => ({
  id,
  url: `/photos/${id}`,
  thumbnail_url: `/photos/${id}/thumbnail`,
});

export const buildRecordAnswer = (overrides) => ({
  id: 'answer-1',
  child_id: 'child-1',
  question_id: 'arrival-name',
  text: 'After your great-grandmother.',
  answered_on: null,
  photo: null,
  revision: 'revision-1',
  updated_by: 'user-1',
  updated_by_name: 'Mum',
  updated_at: '2024-03-20T10:00:00Z',
  ...overrides,
});

export const buildRecordEntry = (answerOverrides) => ({
  ...RECORD_QUESTIONS[2],
  answer: buildRecordAnswer(answerOverrides),
});
