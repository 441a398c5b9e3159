// Import this before the server's code: Firebase's logger keeps the console that it finds when it loads.
const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});

/** Runs `work` while Firebase Auth refuses to send mail. Gives its `result`, and how many errors were `logged`. */
export const duringMailOutage = async (work) => {
    const { AUTH_API_URL } = process.env;
    process.env.AUTH_API_URL = `${AUTH_API_URL}/refusing`;
    errorLog.mockClear();
    try {
        return { result: await work(), logged: errorLog.mock.calls.length };
    } finally {
        process.env.AUTH_API_URL = AUTH_API_URL;
    }
};
