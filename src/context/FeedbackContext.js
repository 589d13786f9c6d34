// Toasts, blocking tasks and error reports; see createFeedback.

import { createContext, use, useState } from 'react';
import { createFeedback } from '../services/feedback.js';

const FeedbackContext = createContext(null);

export function FeedbackProvider({ children }) {
  const [feedback] = useState(createFeedback);
  return <FeedbackContext value={feedback}>{children}</FeedbackContext>;
}

export function useFeedback() {
  return use(FeedbackContext);
}
