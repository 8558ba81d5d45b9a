// A plain request with no token or cookie, so that nothing links a crash to a viewer.
const createCrashService = ({ functionsUrl }) => ({
  send: (crash) => fetch(`${functionsUrl}/diagnostics-recordCrash`, {
    method: 'POST',
    credentials: 'omit',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(crash),
  }),
});

export default createCrashService;
