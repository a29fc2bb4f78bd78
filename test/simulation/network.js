const FAULT_PROBABILITY = 0.07;
const OUTDATED_CURSOR_PROBABILITY = 0.03;

/**
 * A connection to the real server that drops requests, drops responses and delivers requests late.
 * Occasionally it sends outdatedCursor, which the server answers as it would after a restore.
 */
export function createFaultyNetwork({ random, outdatedCursor }) {
  const delayedRequests = [];

  async function deliverRequest({ url, ...options }) {
    const response = await fetch(url, options);
    const body = await response.text();
    if (response.status >= 500) network.serverErrors.push(`${options.method} ${url}`);
    return new Response(body, { status: response.status });
  }

  const drawFault = (probability) => network.hasFaults && random.drawBoolean(probability);

  async function sendRequest(fetchRequest) {
    const url = new URL(fetchRequest.url);
    const body = fetchRequest.body ? Buffer.from(await fetchRequest.arrayBuffer()) : undefined;
    const request = { url, body, method: fetchRequest.method, headers: fetchRequest.headers };

    if (!network.isConnected || fetchRequest.signal.aborted || drawFault(FAULT_PROBABILITY)) {
      throw new Error("Simulated dropped request");
    }
    if (drawFault(FAULT_PROBABILITY)) {
      delayedRequests.push(request);
      throw new Error("Simulated timeout");
    }
    if (url.searchParams.has("cursor") && drawFault(OUTDATED_CURSOR_PROBABILITY)) {
      url.searchParams.set("cursor", outdatedCursor);
    }
    const isResponseDropped = drawFault(FAULT_PROBABILITY);
    const response = await deliverRequest(request);
    if (isResponseDropped) throw new Error("Simulated dropped response");
    return response;
  }

  const network = {
    isConnected: true,
    hasFaults: false,
    serverErrors: [],
    sendRequest,
    deliverDelayedRequests: () => Promise.all(delayedRequests.splice(0).map(deliverRequest))
  };
  return network;
}
