import * as deployed from '../../functions';

// The Firebase CLI loads the code without its .env files, and fills in only parameters afterwards.
test('every function leaves its region to the REGION parameter', () => {
    const regions = Object.values(deployed).map(({ __endpoint }) => JSON.stringify(__endpoint.region));
    expect([...new Set(regions)]).toEqual([expect.stringContaining('params.REGION')]);
});
