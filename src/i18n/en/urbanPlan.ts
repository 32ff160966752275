export const urbanPlan = {};
