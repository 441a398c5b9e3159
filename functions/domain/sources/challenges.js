// Reads of sign-in challenges.

export const challenge = ({ challengeId }) => ({ doc: `challenges/${challengeId}` });

/** Names the challenge that a person's approval phones were last asked about. */
export const latestPrompt = ({ orgId, employeeId }) => ({
    doc: `orgs/${orgId}/employees/${employeeId}/security/prompt`,
});
