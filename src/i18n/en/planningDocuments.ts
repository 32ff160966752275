export const planningDocuments = {};
