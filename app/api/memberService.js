/**
 * Member changes need a connection and are not queued. Sync afterwards to update the list.
 *
 * @param {import('./httpClient.js').ApiClient} apiClient
 */
export const createMemberService = (apiClient) => {
  const request = (method, url, data) => apiClient.request({ method, url, data, expectedField: 'record' });

  return {
    /**
     * @param {import('./schema.d.ts').components['schemas']['InviteInput']} invite
     * @returns {Promise<import('./schema.d.ts').components['schemas']['Invite']>}
     */
    createInvite: (invite) => request('post', '/invites', invite),
    revokeInvite: (memberId) => request('delete', `/invites/${memberId}`),
    changeRole: (memberId, role) => request('put', `/members/${memberId}`, { role }),
    removeMember: (memberId) => request('delete', `/members/${memberId}`),
  };
};
