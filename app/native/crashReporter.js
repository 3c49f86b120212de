import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { scrubCrashEvent } from '../domain/crashEvent.js';

/**
 * Starts Sentry, which also catches unhandled errors and rejections. Without `dsn` nothing is sent.
 *
 * @param {{ dsn?: string }} options
 * @returns {{ reportError: (error: Error, context?: { operation?: string }) => void }}
 */
export const createCrashReporter = ({ dsn }) => {
  if (!dsn) return { reportError: () => {} };

  Sentry.init({
    dsn,
    release: `zoneahead@${Constants.expoConfig?.version}`,
    // The native SDKs send their own events past `beforeSend`, with request URLs in the breadcrumbs,
    // and keep undelivered events on disk. Without them, an event that cannot be sent is dropped.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) =>
      scrubCrashEvent({ ...event, tags: { ...event.tags, os: `${Platform.OS}_${Platform.Version}` } }),
  });

  return {
    reportError: (error, { operation } = {}) => {
      Sentry.captureException(error, { tags: { operation, code: error?.code, status: error?.status } });
    },
  };
};
