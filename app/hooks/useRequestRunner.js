import { useState } from 'react';
import { useFeedback } from '../context/FeedbackContext.jsx';
import { useErrorMessage } from './useErrorMessage.js';

/** Returns `runRequest(request)`, which shows a failure as a toast, and `isRunning` for a busy button. */
export const useRequestRunner = () => {
  const { showToast } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  const runRequest = async (request) => {
    setIsRunning(true);
    try {
      await request();
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
    setIsRunning(false);
  };

  return { runRequest, isRunning };
};
