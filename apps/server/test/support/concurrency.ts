/** Calls `sendRequest(index)` concurrently. Returns the outcomes, sorted: "accepted" or the error's code. */
export async function sendConcurrently(requestCount, sendRequest) {
  const results = await Promise.allSettled(Array.from({ length: requestCount }, (_value, index) => sendRequest(index)));
  return results.map(({ status, reason }) => (status === 'fulfilled' ? 'accepted' : reason.code)).sort();
}
