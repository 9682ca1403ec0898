export function sendConcurrently<Response>(
  count: number,
  sendRequest: (index: number) => Promise<Response>,
) {
  return Promise.all(Array.from({ length: count }, (_value, index) => sendRequest(index)));
}

/** Returns the number of responses by status, for example `{ 201: 1, 409: 2 }`. */
export function countStatuses(responses: { status: number }[]) {
  const countByStatus: Record<number, number> = {};
  for (const { status } of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}
