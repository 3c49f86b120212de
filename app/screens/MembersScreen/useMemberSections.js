import { useMemo } from 'react';
import { createTextSearch } from '../../domain/textSearch.js';

const SECTION_KEYS = ['invites', 'managers', 'drivers'];

const getSectionKey = ({ status, role }) => (status === 'invited' ? 'invites' : `${role}s`);

// A shared code has no email, so codes come first, in the order of their creation.
const getSortKey = ({ email, created_at }) => email ?? ` ${created_at}`;

/** The non-empty `SectionList` sections of the `members` whose email matches `query`. */
export const useMemberSections = (members, query) => {
  const searchMembers = useMemo(() => {
    const sortedMembers = [...members].sort((first, second) =>
      getSortKey(first) < getSortKey(second) ? -1 : 1,
    );
    return createTextSearch(sortedMembers, ({ email }) => email ?? '');
  }, [members]);

  return useMemo(() => {
    const matches = searchMembers(query);
    return SECTION_KEYS.map((key) => ({
      key,
      data: matches.filter((member) => getSectionKey(member) === key),
    })).filter(({ data }) => data.length > 0);
  }, [searchMembers, query]);
};
