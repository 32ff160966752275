export const risks = {};
