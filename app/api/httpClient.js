import axios from 'axios';

import { ApiError } from './ApiError.js';

const REQUEST_TIMEOUT_MS = 10_000;

/** A captive portal or proxy answers with any status, but never with the API's error body. */
const toApiError = ({ code, response }) => {
  const body = response?.data?.error;
  if (typeof body?.code === 'string') {
    return new ApiError({ code: body.code, status: response.status, field: body.field });
  }
  return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network' });
};

/**
 * Creates the client that every service shares.
 *
 * @param {{ baseUrl: string, timeoutMs?: number, adapter?: import('axios').AxiosAdapter }} options
 */
export const createApiClient = ({ baseUrl, timeoutMs = REQUEST_TIMEOUT_MS, adapter }) => {
  const instance = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
    adapter,
  });
  const errorListeners = new Set();
  let sessionToken = null;

  /**
   * Sends a request and resolves with the response body.
   *
   * @param {import('axios').AxiosRequestConfig & { expectedField?: string }} config
   *   `expectedField` names a field of the API's answer. A success without it came from elsewhere.
   * @throws {ApiError}
   */
  const request = async ({ expectedField = 'ok', ...config }) => {
    const token = sessionToken;
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data } = await instance.request({ ...config, headers }).catch((cause) => {
      const error = toApiError(cause);
      // A late answer to a previous session's request says nothing about the current session.
      if (token && token === sessionToken) errorListeners.forEach((listener) => listener(error));
      throw error;
    });

    if (data?.[expectedField] === undefined) throw new ApiError({ code: 'network' });
    return data;
  };

  return {
    request,
    /** @param {string | null} token */
    setToken: (token) => {
      sessionToken = token;
    },
    /** @param {(error: ApiError) => void} listener Called for failures of the current session. */
    addErrorListener: (listener) => {
      errorListeners.add(listener);
    },
  };
};

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */
