import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import Banner from '../Banner.jsx';

/** The `errorCode` of a `useRequestForm` form. Renders nothing without one. */
const RequestError = ({ code }) => {
  const getErrorMessage = useErrorMessage();
  const message = code && getErrorMessage({ code });
  useAnnouncement(message);
  if (!message) return null;
  return <Banner tone="danger" icon="alert-circle" message={message} />;
};

export default RequestError;
