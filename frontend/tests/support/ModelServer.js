/** A model of the server's sessions and idempotent creates, behind an axios adapter. */
export class ModelServer {
  records = [];
  openRequests = [];
  userIdsByToken = new Map();
  tokenCount = 0;

  createToken(userId) {
    this.tokenCount += 1;
    const token = `token-${this.tokenCount}`;
    this.userIdsByToken.set(token, userId);
    return token;
  }

  expireSessions() {
    this.userIdsByToken.clear();
  }

  /** Holds the request until `settleRequest` or `dropConnections` is called. */
  receiveRequest(config) {
    return new Promise((resolve, reject) => this.openRequests.push({ config, resolve, reject }));
  }

  /** Processes the open requests without ever responding, as when the app is killed. */
  dropConnections() {
    this.openRequests.splice(0).forEach(({ config }) => this.processRequest(config));
  }

  /**
   * Ends the oldest open request. Returns false if there is none.
   * @param {'delivered' | 'requestLost' | 'responseLost' | 'unavailable'} outcome
   */
  settleRequest(outcome) {
    if (this.openRequests.length === 0) return false;
    const { config, resolve, reject } = this.openRequests.shift();
    let response;
    if (outcome === 'delivered') response = this.processRequest(config);
    if (outcome === 'responseLost') this.processRequest(config);
    if (outcome === 'unavailable')
      response = { status: 503, data: { code: 'service_unavailable' } };
    if (response?.status === 201) resolve(response);
    else reject({ config, response });
    return true;
  }

  processRequest({ headers, data }) {
    const userId = this.userIdsByToken.get(headers.Authorization?.replace('Bearer ', ''));
    const body = JSON.parse(data);
    if (!userId) return { status: 401, data: { code: 'unauthorized' } };
    if (!body.isValid) return { status: 409, data: { code: 'week_locked' } };
    if (!this.records.some(({ id }) => id === body.id)) {
      this.records.push({ ...body, userId, entityId: headers['X-Entity-Id'] });
    }
    return { status: 201, data: body };
  }
}
