// Workbox copies the functions below into the worker as text, so they can use
// nothing from around them.

/** Screens come from the network when it answers, so a reload gets the newest release. */
const screens = {
  urlPattern: ({request, url}) =>
    request.mode === 'navigate' &&
    !/^\/(api|i|mail|pages|\.well-known|dev|health|socket\.io)(\/|$)/.test(
      url.pathname,
    ),
  handler: 'NetworkOnly',
  options: {
    precacheFallback: {fallbackURL: '/index.html'},
    plugins: [
      {
        // Workbox's generator refuses `networkTimeoutSeconds` for this handler.
        requestWillFetch: ({request}) =>
          new Request(request, {signal: AbortSignal.timeout(3000)}),
        fetchDidSucceed: ({response}) =>
          response.status < 500
            ? response
            : Promise.reject(new Error('The server is failing')),
      },
    ],
  },
};

module.exports = {
  // A new release's worker waits until the old tabs close, so their files stay.
  skipWaiting: false,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  // Otherwise "/" would always be the stored index.html.
  directoryIndex: null,
  exclude: [/\.(gz|br|txt)$/],
  maximumFileSizeToCacheInBytes: 5_000_000,
  runtimeCaching: [screens],
};
