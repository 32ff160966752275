export const prospectingData = {};
