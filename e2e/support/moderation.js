/** Returns the link to the open report case about a target. Other tests share the queue. */
export async function findReportCaseLink(moderator, targetType, targetId) {
  let cursor;
  do {
    const page = await moderator.api.get('/moderation/reports', cursor && { cursor });
    const item = page.items.find(one => one.targetType === targetType && one.targetId === targetId);
    if (item) {
      return `ortak://moderation/reports/${item.id}`;
    }
    cursor = page.nextCursor;
  } while (cursor);
  throw new Error(`No open case is about ${targetType} ${targetId}.`);
}
