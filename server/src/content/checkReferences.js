const getKey = (record) => record.slug ?? record.id;
const getKeys = (records) => new Set(records.map(getKey));

function findDuplicates(records) {
  const seenKeys = new Set();
  return records.filter((record) => {
    const isDuplicate = seenKeys.has(getKey(record));
    seenKeys.add(getKey(record));
    return isDuplicate;
  });
}

/** Returns a problem located at `record`, an item of the top-level list `listName`. */
export const createProblem = (listName, record, field, message) => ({
  file: record.file,
  record: `${listName}[${getKey(record)}]`,
  field,
  message,
});

/** An exemption refers to the rules beside it: those of the same zone or of the same rule set. */
function checkRuleList(listName, record) {
  const ruleIds = getKeys(record.rules);
  const duplicates = ['rules', 'exemptions'].flatMap((field) =>
    findDuplicates(record[field]).map(({ id }) =>
      createProblem(listName, record, `${field}[${id}].id`, 'is used twice'),
    ),
  );
  const unknownRules = record.exemptions.flatMap(({ id, rule_ids = [] }) =>
    rule_ids
      .filter((ruleId) => !ruleIds.has(ruleId))
      .map((ruleId) =>
        createProblem(listName, record, `exemptions[${id}].rule_ids`, `unknown rule "${ruleId}"`),
      ),
  );
  return [...duplicates, ...unknownRules];
}

/**
 * Finds duplicate ids and references to records that do not exist.
 * @param {Record<string, object[]>} lists The top-level lists of all country files, concatenated.
 */
export function checkReferences(lists) {
  const ruleSetIds = getKeys(lists.rule_sets);
  const zoneSlugs = getKeys(lists.zones);
  return [
    ...Object.entries(lists).flatMap(([listName, records]) =>
      findDuplicates(records).map((record) =>
        createProblem(listName, record, record.slug ? 'slug' : 'id', 'is used twice'),
      ),
    ),
    ...lists.rule_sets.flatMap((ruleSet) => checkRuleList('rule_sets', ruleSet)),
    ...lists.zones.flatMap((zone) => checkRuleList('zones', zone)),
    ...lists.zones.flatMap((zone) =>
      zone.rule_sets
        .filter(({ id }) => !ruleSetIds.has(id))
        .map(({ id }) => createProblem('zones', zone, 'rule_sets', `unknown rule set "${id}"`)),
    ),
    ...lists.notice_templates.flatMap((template) =>
      template.zones
        .filter((slug) => !zoneSlugs.has(slug))
        .map((slug) => createProblem('notice_templates', template, 'zones', `unknown zone "${slug}"`)),
    ),
  ];
}
