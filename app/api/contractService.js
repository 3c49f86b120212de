/**
 * @typedef {import('./schema.d.ts').components['schemas']['Contract']} Contract
 * @typedef {object} ContractService
 * @property {() => Promise<Contract>} getContract
 * @property {() => Promise<string | null>} getBillingPortalUrl
 */

/**
 * @param {import('./httpClient.js').ApiClient} apiClient
 * @returns {ContractService}
 */
export const createContractService = (apiClient) => {
  const getContract = () => apiClient.request({ url: '/me/contract', expectedField: 'access' });

  return {
    getContract,
    getBillingPortalUrl: async () => (await getContract()).billing_portal_url,
  };
};
