const PATH_BUILDERS = {
  vehicles: (id) => `/vehicles/${id}`,
  credentials: (id) => `/credentials/${id}`,
  trips: (id) => `/trips/${id}`,
  watched_zones: (id) => `/watched-zones/${id}`,
  alert_reads: (id) => `/alert-reads/${id}`,
  settings: () => '/me/settings',
};

/** Collections whose records the app can write. */
export const WRITABLE_COLLECTIONS = Object.keys(PATH_BUILDERS);

/**
 * Both writes resolve with the record that the server holds afterwards, or null if it is deleted.
 * That is not the record sent when the server holds a later edit.
 *
 * @param {import('./httpClient.js').ApiClient} apiClient
 */
export const createRecordService = (apiClient) => {
  const writeRecord = async (collection, id, config) => {
    const url = PATH_BUILDERS[collection](id);
    return (await apiClient.request({ ...config, url, expectedField: 'record' })).record;
  };

  return {
    putRecord: (collection, record, signal) =>
      writeRecord(collection, record.id, { method: 'put', data: record, signal }),
    deleteRecord: (collection, { id, updated_at }, signal) =>
      writeRecord(collection, id, { method: 'delete', params: { updated_at }, signal }),
  };
};
