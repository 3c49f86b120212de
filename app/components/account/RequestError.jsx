import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import Banner from '../Banner.jsx';

/** The `errorCode` of a `useRequestForm` form. Renders nothing without one. */
const RequestError = ({ code }) => {
  const getErrorMessage = useErrorMessage();
  if (!code) return null;
  return <Banner tone="danger" icon="alert-circle" message={getErrorMessage({ code })} />;
};

export default RequestError;
