import { formatDate } from './dates';
import { mergeTexts } from './text';

const MAX_CENTERED_TEXT_LENGTH = 280;
const MAX_SHORT_NAME_LENGTH = 10;

/** An entry is a question with its `answer`, which is null until it is written. */
export const buildEntries = (questions, answers) =>
  questions.map((question) => ({
    ...question,
    answer: answers.find((answer) => answer.question_id === question.id) ?? null,
  }));

export const getSectionNames = (entries) => [...new Set(entries.map(({ section }) => section))];

export const getSectionEntries = (entries, sectionName) =>
  entries.filter(({ section }) => section === sectionName);

export const getAnsweredEntries = (entries) => entries.filter(({ answer }) => answer !== null);

export const getProgress = (entries) => getAnsweredEntries(entries).length / entries.length;

export const formatProgress = (entries) =>
  `${getAnsweredEntries(entries).length} / ${entries.length} answered`;

export const findFirstPhoto = (entries) =>
  entries.find(({ answer }) => answer?.photo)?.answer.photo ?? null;

/** Centred lines suit a few sentences, but they make a long text hard to read. */
export const isLongText = (text) => text.length > MAX_CENTERED_TEXT_LENGTH;

/** The words on an answer's page. The date is the main text when the answer has nothing else. */
export const buildPageText = ({ text, answered_on: answeredOn, photo }) => {
  const dateLine = answeredOn ? formatDate(answeredOn) : '';
  return text || photo ? { text, dateLine } : { text: dateLine, dateLine: '' };
};

export const formatScrapbookTitle = (child) => `${child.name}’s scrapbook`;

/** The content of the scrapbook's cover, on screen and in the PDF. */
export const buildCover = (child, entries) => ({
  caption: 'The story of',
  name: child.name,
  isNameLong: child.name.length > MAX_SHORT_NAME_LENGTH,
  dateLine: child.birth_date
    ? `Born ${formatDate(child.birth_date)}`
    : `Due ${formatDate(child.due_date)}`,
  photo: child.photo ?? findFirstPhoto(entries),
});

/** Returns the changes that base `draft` on `answer` and keep the words of both. */
export const mergeDraftWithAnswer = (draft, answer) => ({
  baseRevision: answer.revision,
  text: mergeTexts(answer.text, draft.text),
  answeredOn: draft.answeredOn ?? answer.answered_on,
  removesPhoto: false,
});
