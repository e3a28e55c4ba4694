import { queryOptions, useMutation, useQueries } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import {
  deleteRecordAnswer,
  listRecordAnswers,
  listRecordQuestions,
} from '../services/recordBookService';
import { buildEntries } from '../utils/recordBook';
import { childKeys } from './useChildren';

const QUESTIONS_STALE_TIME_MS = 60 * 60 * 1000;

export const recordBookKeys = {
  questions: ['record-questions'],
  answers: (childId) => [...childKeys.detail(childId), 'record-answers'],
};

const questionsQueryOptions = queryOptions({
  queryKey: recordBookKeys.questions,
  queryFn: listRecordQuestions,
  staleTime: QUESTIONS_STALE_TIME_MS,
  meta: { persist: true },
});

const getAnswersQueryOptions = (childId) =>
  queryOptions({
    queryKey: recordBookKeys.answers(childId),
    queryFn: () => listRecordAnswers(childId),
    meta: { persist: true },
  });

const combineQueries = ([questions, answers]) => ({
  data: questions.data && answers.data && buildEntries(questions.data, answers.data),
  error: answers.error ?? questions.error,
  isError: answers.isError || questions.isError,
  refetch: () => Promise.all([questions.refetch(), answers.refetch()]),
});

/** The data is every entry of the child's record book, in order. */
export const useRecordBookQuery = (childId) =>
  useQueries({
    queries: [questionsQueryOptions, getAnswersQueryOptions(childId)],
    combine: combineQueries,
  });

/** Returns the entries as the server has them now, with newly signed photo URLs. */
export const fetchRecordBook = async (childId) => {
  const [questions, answers] = await Promise.all([
    queryClient.ensureQueryData(questionsQueryOptions),
    queryClient.fetchQuery({ ...getAnswersQueryOptions(childId), staleTime: 0 }),
  ]);
  return buildEntries(questions, answers);
};

const replaceCachedAnswer = (answer, replacements) =>
  queryClient.setQueryData(recordBookKeys.answers(answer.child_id), (answers) =>
    answers?.filter(({ question_id }) => question_id !== answer.question_id).concat(replacements),
  );

export const applyAnswerChange = (answer) => replaceCachedAnswer(answer, [answer]);

export const isAnswerConflict = (error) => error?.code === 'answer_changed';

/** Caches the current answer that a 409 carries. Other errors are ignored. */
export const applyAnswerConflict = (error) => {
  if (isAnswerConflict(error)) {
    applyAnswerChange(error.body.current_answer);
  }
};

export const useDeleteAnswerMutation = () =>
  useMutation({
    mutationFn: (answer) =>
      deleteRecordAnswer({
        childId: answer.child_id,
        questionId: answer.question_id,
        baseRevision: answer.revision,
      }),
    onSuccess: (_result, answer) => replaceCachedAnswer(answer, []),
    onError: applyAnswerConflict,
  });
