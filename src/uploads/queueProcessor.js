import { listSendableEntries } from './entryEdit';
import { describeFailure, isPermanentFailure } from './failures';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_BASE_DELAY_MS = 3000;

/**
 * Sends the queue's entries one at a time, oldest first, until the returned function is called.
 * The caller runs it only while the user is signed in and online. Attempts are counted per run,
 * so an attempt that a lost connection ended does not count.
 *
 * @param {object} options
 * @param {(entry: object, options: { signal, onProgress }) => Promise<void>} options.sendEntry
 *   resolves once the server holds every item of the entry in a ready memory
 * @param {() => boolean} options.isForeground
 */
export const startQueueProcessor = ({ queue, sendEntry, isForeground }) => {
  const { store } = queue;
  const attemptCounts = new Map();
  const retryTimers = new Map();
  let activeAttempt = null;
  let isStopped = false;

  const scheduleRetry = (entryId, delayMs) => {
    const timer = setTimeout(() => {
      retryTimers.delete(entryId);
      processNextEntry();
    }, delayMs);
    retryTimers.set(entryId, timer);
  };

  const handleFailure = async (entry, error) => {
    const isPermanent = isPermanentFailure(error);
    // The system suspends encoders and sockets in the background, so that failure uses no attempt.
    const isInterrupted = error.status === 401 || (!isPermanent && !isForeground());
    if (isInterrupted) {
      return scheduleRetry(entry.id, RETRY_BASE_DELAY_MS);
    }

    const attemptCount = (attemptCounts.get(entry.id) ?? 0) + 1;
    if (!isPermanent && attemptCount < MAX_ATTEMPT_COUNT) {
      attemptCounts.set(entry.id, attemptCount);
      return scheduleRetry(entry.id, RETRY_BASE_DELAY_MS * attemptCount ** 2);
    }
    attemptCounts.delete(entry.id);
    // If this write fails, the entry is only sent again after the next start.
    return queue.updateEntry(entry.id, () => ({ failure: describeFailure(error) })).catch(() => {});
  };

  const attemptEntry = async (entry, signal) => {
    const onProgress = (fraction) => {
      if (!signal.aborted) {
        store.setState({ activeProgress: Math.round(fraction * 100) / 100 });
      }
    };
    try {
      await sendEntry(entry, { signal, onProgress });
      await queue.completeEntry(entry);
      store.setState(({ sentEntryCount }) => ({ sentEntryCount: sentEntryCount + 1 }));
    } catch (error) {
      if (!signal.aborted) {
        await handleFailure(entry, error);
      }
    }
  };

  const processNextEntry = async () => {
    if (isStopped || activeAttempt) {
      return;
    }
    const state = store.getState();
    const pendingEntries = listSendableEntries(state);
    if (pendingEntries.length === 0 && state.sentEntryCount > 0) {
      store.setState({ sentEntryCount: 0 });
    }
    const entry = pendingEntries.find(({ id }) => !retryTimers.has(id));
    if (!entry) {
      return;
    }

    activeAttempt = { entryId: entry.id, controller: new AbortController() };
    store.setState({ activeEntryId: entry.id, activeProgress: 0 });
    await attemptEntry(entry, activeAttempt.controller.signal);
    activeAttempt = null;
    // This change notifies handleQueueChange, which starts the next entry.
    if (!isStopped) {
      store.setState({ activeEntryId: null, activeProgress: 0 });
    }
  };

  const handleQueueChange = (state) => {
    if (!listSendableEntries(state).some(({ id }) => id === activeAttempt?.entryId)) {
      activeAttempt?.controller.abort();
    }
    processNextEntry();
  };

  const unsubscribe = store.subscribe(handleQueueChange);

  const stopProcessor = () => {
    isStopped = true;
    unsubscribe();
    retryTimers.forEach((timer) => clearTimeout(timer));
    activeAttempt?.controller.abort();
    store.setState({ activeEntryId: null, activeProgress: 0 });
  };

  processNextEntry();
  return stopProcessor;
};
