let entryCount = 0;

/** Returns a `postEntry` body with a unique id, later than every body built before it. */
export function buildEntryBody(overrides) {
  entryCount += 1;
  const createdAt = new Date(Date.now() + entryCount * 2).toISOString();
  return {
    id: `entry-${entryCount}`,
    createdAt,
    localDate: createdAt.slice(0, 10),
    kind: 'text',
    text: 'Foggy all morning.',
    ...overrides,
  };
}

/** Posts an entry and requests its reply. Resolves to `entryId` and the result of `streamRoute`. */
export async function postEntryWithReply(account, overrides) {
  const body = buildEntryBody(overrides);
  await account.callRoute('postEntry', body);
  return {
    entryId: body.id,
    ...(await account.streamRoute('streamCoachReply', { entryId: body.id })),
  };
}
