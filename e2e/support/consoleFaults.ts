export function abortRequests(page, urlPattern, options = {}) {
  return page.route(urlPattern, (route) => route.abort(), options);
}

/** Lets the next matching request reach the server, and drops its response. */
export function dropNextResponse(page, urlPattern) {
  return page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Leaves matching requests without a response, so the page stays in its loading state. */
export function suspendRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

/** Replaces `fields` in the server's JSON responses, for states that the fake city systems cannot cause. */
export function overrideResponseFields(page, urlPattern, fields) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}

/** Makes the queue throw while it renders its counts. */
export function injectRenderError(page) {
  return page.addInitScript(() => {
    Number.prototype.toLocaleString = () => {
      throw new Error('Injected render error');
    };
  });
}
